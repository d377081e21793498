import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { BarcodeCameraProps } from '../../types/device.type';

interface BackCameraProps extends Omit<BarcodeCameraProps, 'onRead'> {
  output: CameraOutput;
}

function SessionView({
  output,
  isActive,
  isTorchOn,
  onError,
}: BackCameraProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  // The `torchMode` prop is applied before the session starts, is not applied
  // again after a restart, and reports its failures as session errors.
  useEffect(() => {
    if (!isRunning) return;
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? 'on' : 'off')
      .catch(() => {
        // The camera has no torch, or a later call cancelled this one.
      });
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={isActive}
      // The accelerometer gives no orientation while the phone is held flat over a label.
      orientationSource="interface"
      // Android's default SurfaceView supports neither clipping nor layering.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

/**
 * On Android, configuring one session unbinds every other, and `isActive` does
 * not bind it again. Each activation therefore mounts a new session there.
 */
export default function BackCamera(props: BackCameraProps): ReactElement {
  const [sessionKey, setSessionKey] = useState(0);
  const [wasActive, setWasActive] = useState(props.isActive);

  if (props.isActive !== wasActive) {
    setWasActive(props.isActive);
    if (props.isActive && Platform.OS === 'android') {
      setSessionKey(sessionKey + 1);
    }
  }

  return <SessionView key={sessionKey} {...props} />;
}
