import type {Services} from '../core/services/services';

type PickedDocument =
  {kind: 'picked'; name: string; content: Uint8Array} | {kind: 'cancelled'} | {kind: 'tooLarge'};

/** Opens the document picker, reads the chosen file and deletes the picker's copy of it. */
export const readPickedDocument = async (
  {documentPicker, fileStorage}: Services,
  maxByteCount: number,
): Promise<PickedDocument> => {
  const result = await documentPicker.pickDocument(maxByteCount);
  if (result.kind !== 'picked') {
    return result;
  }
  const {name, path} = result.file;
  try {
    return {kind: 'picked', name, content: await fileStorage.readFile(path)};
  } finally {
    await fileStorage.deleteFile(path);
  }
};
