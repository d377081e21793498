import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import PhotoCamera from '../../../src/native/camera/PhotoCamera';
import type { PhotoCameraHandle } from '../../../src/types/device.type';

jest.mock('react-native-vision-camera', () =>
  jest.requireActual('./visionCameraMock'),
);
jest.mock('@react-native-community/image-editor', () => ({}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({
    uri: `${uri}.resized`,
    width: 300,
    height: 400,
  })),
}));

test('a captured photo is the upright copy of the file', async () => {
  const ref = createRef<PhotoCameraHandle>();
  await render(
    <PhotoCamera ref={ref} isActive isTorchOn={false} onError={jest.fn()} />,
  );

  expect(await ref.current?.capturePhoto()).toEqual({
    uri: 'file:///cache/photo.jpg.resized',
    width: 300,
    height: 400,
  });
});
