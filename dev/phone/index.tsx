/** Entry point of debug builds: the native adapters with fake billing. */
import 'react-native-get-random-values';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createNativeDependencies } from '../../src/native/nativeDependencies';
import type { AppDependencies } from '../../src/types/device.type';
import { FakeBilling } from '../FakeBilling';
import { addBillingMenuItems } from './billingMenu';
import { getDevelopmentApiUrl } from './developmentApiUrl';

const nativeDependencies = createNativeDependencies();
const { endpoints, storage } = nativeDependencies;

const dependencies: AppDependencies = {
  ...nativeDependencies,
  endpoints: {
    ...endpoints,
    apiUrl: endpoints.apiUrl ?? getDevelopmentApiUrl(),
  },
  createBilling(entitlementApi) {
    const billing = new FakeBilling(storage, entitlementApi);
    addBillingMenuItems(billing);
    return billing;
  },
};

function DebugApp(): ReactElement {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
