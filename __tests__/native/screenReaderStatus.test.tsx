import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { observeScreenReaderStatus } from '../../src/native/screenReaderStatus';

test('a screen reader that is on at start-up is reported', async () => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);
  const isScreenReaderOn = observeScreenReaderStatus();
  await waitFor(() => expect(isScreenReaderOn.getValue()).toBe(true));
});

test('a screen reader that is turned on later is reported', () => {
  const isScreenReaderOn = observeScreenReaderStatus();
  const listener = (AccessibilityInfo.addEventListener as jest.Mock).mock
    .lastCall[1];

  listener(true);

  expect(isScreenReaderOn.getValue()).toBe(true);
});
