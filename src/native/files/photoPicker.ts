import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import type {PhotoPicker} from '../../shared/dependencies/fileServices';
import {cameraPermission} from '../device/cameraPermission';
import {getFileName, toFilePath} from './filePaths';

export const photoPicker: PhotoPicker = {
  pickPhoto: async ({source, maxDimension, quality}) => {
    // `launchCamera` needs the permission but does not ask for it.
    if (source === 'camera' && !(await cameraPermission.requestPermission())) {
      return {kind: 'denied'};
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality,
      // Converts HEIC, which older Android versions cannot show after a restore.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return {kind: 'cancelled'};
    }
    if (response.errorCode === 'permission') {
      return {kind: 'denied'};
    }
    const asset = response.assets?.[0];
    if (!asset?.uri || asset.fileSize === undefined) {
      throw new Error(
        `Picking a photo from source ${source} failed: ${response.errorMessage ?? response.errorCode}`,
      );
    }
    const path = toFilePath(asset.uri);
    return {kind: 'picked', file: {path, name: getFileName(path), byteCount: asset.fileSize}};
  },
};
