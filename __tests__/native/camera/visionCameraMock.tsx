import { type Ref, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const configureSession = jest.fn();
export const setTorchMode = jest.fn(async () => {});
export const useObjectOutput = jest.fn();

export function usePhotoOutput() {
  return { capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) };
}

export function isScannedCode(object: object) {
  return 'value' in object;
}

export function Camera({ ref, ...props }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
  useEffect(() => configureSession(), []);
  return <View testID="camera" {...props} />;
}
