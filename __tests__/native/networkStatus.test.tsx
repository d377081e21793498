import { setImmediate } from 'node:timers/promises';
import { NativeModules } from 'react-native';
import { createObservable } from '../../src/helpers/observable.helper';
import { observeNetworkStatus } from '../../src/native/networkStatus';

// Only the native module is mocked, so the library's reachability polling is real.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected fetch'));

function setConnectionType(type: string) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type,
    isConnected: type === 'wifi',
  });
}

test.each([
  ['wifi', true],
  ['unknown', true],
  ['none', false],
])('connection type %s gives %p', async (type, expected) => {
  setConnectionType(type);

  const isOnline = observeNetworkStatus(createObservable(true));
  await setImmediate();

  expect(isOnline.getValue()).toBe(expected);
});

test('sends no reachability request', async () => {
  setConnectionType('wifi');

  observeNetworkStatus(createObservable(true));
  await setImmediate();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reads the connection again on return to the foreground', async () => {
  setConnectionType('none');
  const isForeground = createObservable(false);
  const isOnline = observeNetworkStatus(isForeground);
  await setImmediate();

  setConnectionType('wifi');
  isForeground.setValue(true);
  await setImmediate();

  expect(isOnline.getValue()).toBe(true);
});
