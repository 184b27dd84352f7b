import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Adds the file to an upload as the field "file". */
  appendTo(form: FormData): void;
  /** Drops the app's temporary copy; the learner's own file is untouched. */
  discard(): void;
}

const DOCUMENT_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  // An old .doc can be picked, so that the app can say how to convert it.
  'application/msword',
];

export async function openDocumentPicker(): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({
    type: DOCUMENT_TYPES,
    copyToCacheDirectory: true,
    base64: false,
  });
  return assets?.[0] ?? null;
}
