import Config from 'react-native-config';

/** Returns `API_URL` from the `.env` file of the native build, or `null` when it is empty. */
export function getConfiguredApiUrl(): string | null {
  return Config.API_URL?.trim().replace(/\/+$/, '') || null;
}
