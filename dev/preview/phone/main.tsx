import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import App from '../../../App';
import { providerClient } from '../../../src/config/providerClient';
import { PROVIDER_ENDPOINTS } from '../../../src/config/providerEndpoints';
import { getProductEndpoints } from '../../productServer/productEndpoints';
import { BrowserPhone } from './BrowserPhone';
import { blockNetworkWhileOffline } from './network';

// bottom-sheet calls `currentlyFocusedInput`, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// A browser refuses to set this header; the request also carries X-User-Agent.
delete providerClient.defaults.headers.common['User-Agent'];

const phone = new BrowserPhone();
window.phone = phone;
blockNetworkWhileOffline(phone.isOnline);

const dependencies = phone.createDependencies({
  apiUrl: import.meta.env.VITE_LOCAL_ONLY ? null : `${location.origin}/api`,
  ...(import.meta.env.VITE_LIVE_DATABASES
    ? PROVIDER_ENDPOINTS
    : getProductEndpoints(location.origin, phone.settings.getValue().clientId)),
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={dependencies} />,
);
