import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

export async function shareJson(name: string, text: string): Promise<void> {
  discardSharedFiles();
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true });
  file.write(text);
  // The file stays: on Android the receiving app may read it after the sheet has closed.
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function discardSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
