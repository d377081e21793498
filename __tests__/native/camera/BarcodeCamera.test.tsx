import { render } from '@testing-library/react-native';
import AndroidBarcodeCamera from '../../../src/native/camera/BarcodeCamera.android';
import IosBarcodeCamera from '../../../src/native/camera/BarcodeCamera.ios';
import { useObjectOutput } from './visionCameraMock';

const mockUseScannerOutput = jest.fn();

jest.mock('react-native-vision-camera', () =>
  jest.requireActual('./visionCameraMock'),
);
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: unknown) => mockUseScannerOutput(options),
}));

const props = {
  isActive: true,
  isTorchOn: false,
  onRead: jest.fn(),
  onError: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
  async function scanObjects(objects: object[]) {
    await render(<IosBarcodeCamera {...props} />);
    useObjectOutput.mock.lastCall[0].onObjectsScanned(objects);
  }

  test('reports each code of a frame with its format', async () => {
    await scanObjects([
      { type: 'ean-13', value: '3017620422003' },
      { type: 'qr', value: 'text' },
    ]);

    expect(props.onRead.mock.calls).toEqual([
      [{ format: 'ean-13', value: '3017620422003' }],
      [{ format: 'qr-code', value: 'text' }],
    ]);
  });

  test('ignores undecoded codes and other object types', async () => {
    await scanObjects([
      { type: 'qr', value: undefined },
      { type: 'code-128', value: '123' },
      { type: 'face' },
    ]);

    expect(props.onRead).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  beforeEach(() => render(<AndroidBarcodeCamera {...props} />));

  function scanBarcodes(barcodes: object[]) {
    mockUseScannerOutput.mock.lastCall[0].onBarcodeScanned(barcodes);
  }

  function failFrames(frameCount: number) {
    for (let index = 0; index < frameCount; index++) {
      mockUseScannerOutput.mock.lastCall[0].onError(new Error('Frame failed'));
    }
  }

  test('reports each code of a frame with its format', () => {
    scanBarcodes([
      { format: 'upc-a', rawValue: '012300000451' },
      { format: 'qr-code', rawValue: 'text' },
    ]);

    expect(props.onRead.mock.calls).toEqual([
      [{ format: 'upc-a', value: '012300000451' }],
      [{ format: 'qr-code', value: 'text' }],
    ]);
  });

  test('ignores undecoded codes and other formats', () => {
    scanBarcodes([{ format: 'qr-code' }, { format: 'itf', rawValue: '123' }]);

    expect(props.onRead).not.toHaveBeenCalled();
  });

  test('ignores intermittent frame failures', () => {
    failFrames(20);
    scanBarcodes([]);
    failFrames(20);

    expect(props.onError).not.toHaveBeenCalled();
  });

  test('reports continuous frame failures once', () => {
    failFrames(100);

    expect(props.onError).toHaveBeenCalledTimes(1);
  });
});
