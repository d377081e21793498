import Config from 'react-native-config';
import { getConfiguredApiUrl } from '../../src/native/buildConfig';

jest.mock('react-native-config', () => ({}));

test.each([
  [undefined, null],
  ['', null],
  ['https://api.example.com', 'https://api.example.com'],
  [' https://example.com/api/ ', 'https://example.com/api'],
])('API_URL=%p gives %p', (value, expectedUrl) => {
  Config.API_URL = value;

  expect(getConfiguredApiUrl()).toBe(expectedUrl);
});
