import { NativeModules } from 'react-native';
import { getDevelopmentApiUrl } from '../../../dev/phone/developmentApiUrl';

test.each([
  ['http://10.0.2.2:8081/dev/phone/index.bundle', 'http://10.0.2.2:8000'],
  ['file:///Labelight.app/main.jsbundle', 'http://localhost:8000'],
])('a bundle from %s uses the API at %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(getDevelopmentApiUrl()).toBe(expectedUrl);
});
