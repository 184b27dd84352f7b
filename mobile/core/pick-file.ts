import { File } from 'expo-file-system';
import { openDocumentPicker, type PickedFile } from './picked-file';

/** Resolves to null when the learner cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = await openDocumentPicker();
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream' } = asset;
  const copy = new File(uri);
  return {
    name,
    size: asset.size ?? copy.size,
    bytes: () => copy.bytes(),
    // React Native's XMLHttpRequest, which axios uses, streams a part from its uri.
    appendTo: (form) => form.append('file', { uri, name, type: mimeType } as unknown as Blob),
    discard: () => {
      if (copy.exists) copy.delete();
    },
  };
}
