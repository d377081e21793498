import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import { launchImageLibrary } from 'react-native-image-picker';
import { photoAdapter } from '../../src/native/photoAdapter';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async uri => ({ uri: `${uri}.cropped` })),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({
    uri: `${uri}.resized`,
    width: 300,
    height: 400,
    size: 5000,
  })),
}));

const PHOTO = { uri: 'file:///photo', width: 300, height: 400 };
const REGION = { x: 10, y: 20, width: 100, height: 200 };
const OPTIONS = { maxSide: 2000, quality: 80 };

test('a picked photo is the upright copy, with its dimensions', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///picked', width: 400, height: 300 }],
  });

  expect(await photoAdapter.pickPhoto()).toEqual({
    uri: 'file:///picked.resized',
    width: 300,
    height: 400,
  });
});

test('a cancelled picker resolves to null', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photoAdapter.pickPhoto()).toBeNull();
});

test('a picker error rejects with its code', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(photoAdapter.pickPhoto()).rejects.toThrow('errorCode=others');
});

test('the crop is rounded outward and clamped to the photo', async () => {
  const region = { x: -0.4, y: 10.6, width: 301, height: 99.6 };

  await photoAdapter.encodeJpeg(PHOTO, region, OPTIONS);

  expect(ImageEditor.cropImage).toHaveBeenLastCalledWith(
    PHOTO.uri,
    expect.objectContaining({
      offset: { x: 0, y: 10 },
      size: { width: 300, height: 101 },
    }),
  );
});

test('the crop is scaled down to a JPEG without metadata', async () => {
  await photoAdapter.encodeJpeg(PHOTO, REGION, OPTIONS);

  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///photo.cropped',
    2000,
    2000,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('the form part and the byte count describe the resized file', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append');
  const file = await photoAdapter.encodeJpeg(PHOTO, REGION, OPTIONS);

  file.appendToForm(form, 'photo');

  expect(file.byteCount).toBe(5000);
  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///photo.cropped.resized',
    name: 'label.jpg',
    type: 'image/jpeg',
  });
});
