import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { CameraOutput } from 'react-native-vision-camera';
import BackCamera from '../../../src/native/camera/BackCamera';
import { configureSession, setTorchMode } from './visionCameraMock';

jest.mock('react-native-vision-camera', () =>
  jest.requireActual('./visionCameraMock'),
);

const props = {
  output: {} as CameraOutput,
  isActive: true,
  isTorchOn: true,
  onError: jest.fn(),
};

function fireCameraEvent(eventName: string) {
  return fireEvent(screen.getByTestId('camera'), eventName);
}

beforeEach(() => jest.clearAllMocks());

test('sets the torch only after the session starts', async () => {
  await render(<BackCamera {...props} />);
  expect(setTorchMode).not.toHaveBeenCalled();

  await fireCameraEvent('started');

  expect(setTorchMode.mock.calls).toEqual([['on']]);
});

test('sets the torch again after the session restarts', async () => {
  await render(<BackCamera {...props} />);

  await fireCameraEvent('started');
  await fireCameraEvent('stopped');
  await fireCameraEvent('started');

  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('switches the torch off', async () => {
  await render(<BackCamera {...props} />);
  await fireCameraEvent('started');

  await screen.rerender(<BackCamera {...props} isTorchOn={false} />);

  expect(setTorchMode).toHaveBeenLastCalledWith('off');
});

test('a torch failure is not a camera error', async () => {
  setTorchMode.mockRejectedValueOnce(new Error('No flash unit'));
  await render(<BackCamera {...props} />);

  await fireCameraEvent('started');

  expect(props.onError).not.toHaveBeenCalled();
});

test('reports a session error', async () => {
  const error = new Error('No back camera');
  await render(<BackCamera {...props} />);

  screen.getByTestId('camera').props.onError(error);

  expect(props.onError).toHaveBeenCalledWith(error);
});

test.each([
  ['android', 2],
  ['ios', 1],
] as const)(
  'two activations on %s configure %i sessions',
  async (platform, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await render(<BackCamera {...props} />);

    await screen.rerender(<BackCamera {...props} isActive={false} />);
    await screen.rerender(<BackCamera {...props} />);

    expect(configureSession).toHaveBeenCalledTimes(expectedCount);
  },
);
