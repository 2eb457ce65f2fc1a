import {VisionCamera} from 'react-native-vision-camera';

import type {CameraPermission} from '../../shared/dependencies/fileServices';

const isGranted = (): boolean => VisionCamera.cameraPermissionStatus === 'authorized';

export const cameraPermission: CameraPermission = {
  isGranted,
  requestPermission: async () => isGranted() || VisionCamera.requestCameraPermission(),
};
