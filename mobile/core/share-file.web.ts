let sharedUrl: string | null = null;

export async function shareJson(name: string, text: string): Promise<void> {
  discardSharedFiles();
  sharedUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  const link = document.createElement('a');
  link.href = sharedUrl;
  link.download = name;
  link.click();
}

export function discardSharedFiles(): void {
  if (sharedUrl) URL.revokeObjectURL(sharedUrl);
  sharedUrl = null;
}
