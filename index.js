import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeDependencies } from './src/native/nativeDependencies';
import { createServerBilling } from './src/services/serverBilling.service';

const dependencies = {
  ...createNativeDependencies(),
  createBilling: createServerBilling,
};

function ReleaseApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
