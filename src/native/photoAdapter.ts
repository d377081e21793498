import ImageResizer, {
  type Response as ResizedImage,
} from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import { launchImageLibrary } from 'react-native-image-picker';
import type {
  CropRegion,
  JpegFile,
  JpegOptions,
  Photo,
  PhotoAdapter,
} from '../types/device.type';

/** Keeps every pixel of a 12-megapixel photo, so that a small crop stays legible. */
const UPRIGHT_PHOTO_OPTIONS: JpegOptions = { maxSide: 4096, quality: 95 };

/** Applies the EXIF orientation to the pixels and writes a JPEG without the source's metadata. */
function resizeToJpeg(
  uri: string,
  { maxSide, quality }: JpegOptions,
): Promise<ResizedImage> {
  const rotation = 0;
  const outputDirectory = null;
  const shouldKeepMetadata = false;
  return ImageResizer.createResizedImage(
    uri,
    maxSide,
    maxSide,
    'JPEG',
    quality,
    rotation,
    outputDirectory,
    shouldKeepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
}

export async function createUprightPhoto(sourceUri: string): Promise<Photo> {
  const { uri, width, height } = await resizeToJpeg(
    sourceUri,
    UPRIGHT_PHOTO_OPTIONS,
  );
  return { uri, width, height };
}

async function pickPhoto(): Promise<Photo | null> {
  const { didCancel, assets, errorCode, errorMessage } =
    await launchImageLibrary({ mediaType: 'photo' });
  if (didCancel) return null;

  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `launchImageLibrary returned no image: errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  return createUprightPhoto(uri);
}

/** Rounds `region` outward to whole pixels inside `photo`, and returns the cropped file's URI. */
async function cropPhoto(photo: Photo, region: CropRegion): Promise<string> {
  const left = Math.max(0, Math.floor(region.x));
  const top = Math.max(0, Math.floor(region.y));
  const right = Math.min(photo.width, Math.ceil(region.x + region.width));
  const bottom = Math.min(photo.height, Math.ceil(region.y + region.height));
  const { uri } = await ImageEditor.cropImage(photo.uri, {
    offset: { x: left, y: top },
    size: { width: right - left, height: bottom - top },
    format: 'jpeg',
    quality: 1,
  });
  return uri;
}

async function encodeJpeg(
  photo: Photo,
  region: CropRegion,
  options: JpegOptions,
): Promise<JpegFile> {
  // Resizing comes last because `cropImage` copies EXIF tags, GPS included, on Android.
  const { uri, size } = await resizeToJpeg(
    await cropPhoto(photo, region),
    options,
  );
  // React Native's FormData takes a URI, name and type where the standard takes a Blob.
  const file = {
    uri,
    name: 'label.jpg',
    type: 'image/jpeg',
  } as unknown as Blob;
  return {
    byteCount: size,
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

export const photoAdapter: PhotoAdapter = { pickPhoto, encodeJpeg };
