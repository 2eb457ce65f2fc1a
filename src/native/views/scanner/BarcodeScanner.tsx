import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';

import type {BarcodeScannerProps} from '../../../shared/dependencies/views';
import {useScannerOutput} from './useScannerOutput';

// The wide lens of recent phones focuses no closer than 20 cm, where a pack's code is too small.
const INITIAL_ZOOM = 2;

export const BarcodeScanner = ({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: BarcodeScannerProps): ReactElement => {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const output = useScannerOutput({onScan, onError});

  // The `zoom` prop throws beside the zoom gesture. Scanning continues if the camera refuses.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller) {
      controller.setZoom(Math.min(INITIAL_ZOOM, controller.maxZoom)).catch(() => {});
    }
  }, [isRunning]);

  // The `torchMode` prop reports a stopped camera or a missing torch through `onError`, although
  // scanning still works.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[output]}
      orientationSource="interface"
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
};
