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

export const useScannerOutput = ({onScan, onError}: ScannerCallbacks): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The DataMatrix of a pack is too small for the preview's resolution.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => {
      for (const {rawValue, rawBytes} of barcodes) {
        // ML Kit gives no `rawValue` for bytes that are not UTF-8.
        const text = rawValue ?? (rawBytes && strFromU8(new Uint8Array(rawBytes), true));
        if (text) {
          onScan(text);
        }
      }
    },
    onError,
  });
