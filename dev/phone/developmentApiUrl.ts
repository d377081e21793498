import { NativeModules } from 'react-native';

const API_PORT = 8000;

/** Returns the API URL on the host that served this bundle. An embedded bundle has no host. */
export function getDevelopmentApiUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname || 'localhost'}:${API_PORT}`;
}
