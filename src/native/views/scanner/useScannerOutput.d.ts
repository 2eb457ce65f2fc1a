import type {CameraOutput} from 'react-native-vision-camera';

import type {BarcodeScannerProps} from '../../../shared/dependencies/views';

export type ScannerCallbacks = Pick<BarcodeScannerProps, 'onScan' | 'onError'>;

/** Metro chooses the `.ios` or `.android` file. The ML Kit package is linked on Android only. */
export declare const useScannerOutput: (callbacks: ScannerCallbacks) => CameraOutput;
