import {stat} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';

import type {DocumentPicker} from '../../shared/dependencies/fileServices';
import {createRecordId} from '../../shared/identifiers/recordId';
import {toFilePath} from './filePaths';
import {fileStorage} from './fileStorage';
import {ignoreCancellation} from './pickerCancellation';

// Another app supplies the document's own name, so it never becomes part of a path.
const COPY_NAME = 'document';

const createTemporaryCopy = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the document at ${uri} failed: ${copy.copyError}`);
  }
  // The library makes a directory of its own, which deleting all data would miss on iOS.
  const path = `${fileStorage.temporaryDirectory}/${createRecordId()}`;
  await fileStorage.moveFile(toFilePath(copy.localUri), path);
  return path;
};

export const documentPicker: DocumentPicker = {
  pickDocument: async maxByteCount => {
    const documents = await pick({mode: 'import'}).catch(ignoreCancellation);
    if (!documents) {
      return {kind: 'cancelled'};
    }
    const [{uri, name, size: reportedByteCount}] = documents;
    if ((reportedByteCount ?? 0) > maxByteCount) {
      return {kind: 'tooLarge'};
    }
    // A document provider need not report a size, so the copy is measured too.
    const path = await createTemporaryCopy(uri);
    const {size: byteCount} = await stat(path);
    if (byteCount > maxByteCount) {
      await fileStorage.deleteFile(path);
      return {kind: 'tooLarge'};
    }
    return {kind: 'picked', file: {path, name: name ?? COPY_NAME, byteCount}};
  },
};
