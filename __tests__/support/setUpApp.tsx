import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import App from '../../App';
import { FakeBilling } from '../../dev/FakeBilling';
import { FakeCamera } from '../../dev/fakes/FakeCamera';
import { FakeHaptics } from '../../dev/fakes/FakeHaptics';
import { MemoryTokenStorage } from '../../dev/fakes/MemoryTokenStorage';
import { buildStorageEntries, type StorageSeed } from '../../dev/storageSeed';
import { createObservable } from '../../src/helpers/observable.helper';
import type {
  AppDependencies,
  CameraPermission,
} from '../../src/types/device.type';
import { setUpProductServer } from './setUpProductServer';
import { FakeServer } from './userData/FakeServer';
import { FakeWebSocket } from './userData/FakeWebSocket';

const PHOTO = { uri: 'file:///label.jpg', width: 1200, height: 1600 };

interface AppOptions extends StorageSeed {
  isFirstLaunch?: boolean;
  isPremium?: boolean;
  cameraPermission?: CameraPermission;
  overrides?: Partial<AppDependencies>;
}

function createFakeDevice(cameraPermission: CameraPermission = 'granted') {
  const camera = new FakeCamera();
  camera.permission = cameraPermission;
  camera.setPhoto(PHOTO);
  return {
    camera,
    haptics: new FakeHaptics(),
    tokenStorage: new MemoryTokenStorage(),
    isForeground: createObservable(true),
    isScreenReaderOn: createObservable(false),
    photos: {
      pickPhoto: jest.fn().mockResolvedValue(PHOTO),
      encodeJpeg: jest
        .fn()
        .mockResolvedValue({ byteCount: 1000, appendToForm: jest.fn() }),
    },
    share: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareCsvFile: jest.fn().mockResolvedValue(undefined),
    },
  };
}

/** Returns a function that renders the whole app on fake devices and the local product server. */
export function setUpApp() {
  const createProviderClient = setUpProductServer();
  const httpAdapter = axios.defaults.adapter;
  afterEach(() => {
    axios.defaults.adapter = httpAdapter;
  });

  return async function renderApp(options: AppOptions = {}) {
    const device = {
      ...createProviderClient(),
      ...createFakeDevice(options.cameraPermission),
    };
    const billing = new FakeBilling(device.storage);
    const server = new FakeServer();
    // The providers' client already exists, so only the server's client inherits this adapter.
    axios.defaults.adapter = server.adapter;
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
    if (!options.isFirstLaunch)
      await device.storage.setMany(await buildStorageEntries(options));
    if (options.isPremium) await billing.grantPremium();

    const dependencies: AppDependencies = {
      ...device,
      endpoints: { ...device.endpoints, apiUrl: 'https://api.example.test' },
      createBilling: () => billing,
      ...options.overrides,
    };
    await render(<App dependencies={dependencies} />);
    await screen.findAllByRole('heading');

    async function scanBarcode(code: string, frameCount = 2) {
      await waitFor(() => expect(device.camera.isScanning).toBe(true));
      await act(() => device.camera.emitFrames(code, frameCount));
    }
    return { ...device, billing, server, scanBarcode };
  };
}
