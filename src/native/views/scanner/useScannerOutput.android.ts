import {strFromU8} from 'fflate';
import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {ScannerCallbacks} from './useScannerOutput';

// A new array would create a new output at each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'data-matrix',
  'code-39',
];

const decodeLatin1 = (bytes: ArrayBuffer): string => strFromU8(new Uint8Array(bytes), true);

export const useScannerOutput = ({onScan, onError}: ScannerCallbacks): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The DataMatrix of a pack is too small for the preview's resolution.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => {
      // For bytes that are not UTF-8, ML Kit's `rawValue` is absent or an error text.
      for (const {rawBytes} of barcodes) {
        if (rawBytes) {
          onScan(decodeLatin1(rawBytes));
        }
      }
    },
    onError,
  });
