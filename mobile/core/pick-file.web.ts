import { openDocumentPicker, type PickedFile } from './picked-file';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = await openDocumentPicker();
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    appendTo: (form) => form.append('file', file),
    discard: () => URL.revokeObjectURL(uri),
  };
}
