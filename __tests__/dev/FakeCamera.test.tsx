import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { FakeCamera } from '../../dev/fakes/FakeCamera';
import type { PhotoCameraHandle } from '../../src/types/device.type';

const CODE = '3017620422003';

function createProps() {
  return {
    isActive: true,
    isTorchOn: false,
    onRead: jest.fn(),
    onError: jest.fn(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers each emitted frame to the latest onRead', async () => {
  const camera = new FakeCamera();
  const props = createProps();
  const view = await render(<camera.BarcodeCamera {...createProps()} />);
  await view.rerender(<camera.BarcodeCamera {...props} />);
  camera.emitFrames(CODE, 100);

  expect(props.onRead).toHaveBeenCalledTimes(100);
  expect(props.onRead).toHaveBeenCalledWith({ value: CODE, format: 'ean-13' });
});

it('reads a visible code in every frame until it is hidden', async () => {
  const camera = new FakeCamera();
  const props = createProps();
  camera.showBarcode(CODE);
  await render(<camera.BarcodeCamera {...props} />);
  await act(() => jest.advanceTimersByTime(1000));
  await act(() => camera.hideBarcode());
  await act(() => jest.advanceTimersByTime(1000));

  expect(props.onRead).toHaveBeenCalledTimes(30);
});

it('reads nothing and turns the torch off while inactive', async () => {
  const camera = new FakeCamera();
  const props = { ...createProps(), isTorchOn: true };
  const view = await render(<camera.BarcodeCamera {...props} />);
  expect(camera.isTorchOn).toBe(true);

  await view.rerender(<camera.BarcodeCamera {...props} isActive={false} />);
  camera.emitFrames(CODE, 1);

  expect(props.onRead).not.toHaveBeenCalled();
  expect(camera.isTorchOn).toBe(false);
});

it('reports an absent camera', async () => {
  const camera = new FakeCamera();
  const props = createProps();
  camera.setAbsent(true);
  await render(<camera.BarcodeCamera {...props} />);

  expect(props.onError).toHaveBeenCalledTimes(1);
  expect(camera.isScanning).toBe(false);
});

it('captures the photo that was set', async () => {
  const camera = new FakeCamera();
  const photo = { uri: 'file:///label.jpg', width: 1200, height: 1600 };
  const ref = createRef<PhotoCameraHandle>();
  camera.setPhoto(photo);
  await render(<camera.PhotoCamera {...createProps()} ref={ref} />);

  expect(await ref.current?.capturePhoto()).toEqual(photo);
});

it.each([
  ['requestable', 'granted'],
  ['blocked', 'blocked'],
] as const)('answers a request while %s with %s', async (before, after) => {
  const camera = new FakeCamera();
  camera.permission = before;

  expect(await camera.requestPermission()).toBe(after);
});
