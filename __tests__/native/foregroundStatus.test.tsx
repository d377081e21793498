import { AppState } from 'react-native';
import { observeForegroundStatus } from '../../src/native/foregroundStatus';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('app state %s gives %p', (state, expected) => {
  const isForeground = observeForegroundStatus();
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  listener?.(state);

  expect(isForeground.getValue()).toBe(expected);
});
