import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type {FileSharing} from '../../shared/dependencies/fileServices';
import {getFileName, toFileUri} from './filePaths';
import {ignoreCancellation} from './pickerCancellation';

export const fileSharing: FileSharing = {
  shareMessage: async ({subject, body}) => {
    await Share.open({subject, message: body, failOnCancel: false});
  },
  shareFile: async ({path, mimeType}) => {
    await Share.open({url: toFileUri(path), type: mimeType, failOnCancel: false});
  },
  saveFile: async ({path, mimeType}) => {
    const results = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: getFileName(path),
      mimeType,
      copy: true,
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`Saving the file at ${path} failed: ${results[0].error}`);
    }
    return results !== null;
  },
};
