import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type {ScannerCallbacks} from './useScannerOutput';

// A new array would create a new output at each render. iOS reports UPC-A as EAN-13.
const CODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'data-matrix', 'code-39'];

export const useScannerOutput = ({onScan}: ScannerCallbacks): CameraOutput =>
  useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: objects => {
      for (const {value} of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
