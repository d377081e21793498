import type { Photo, PhotoAdapter } from '../../../src/types/device.type';

async function decodeImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** The browser applies the EXIF orientation, so the size is that of the upright image. */
export async function loadPhoto(uri: string): Promise<Photo> {
  const { naturalWidth, naturalHeight } = await decodeImage(uri);
  return { uri, width: naturalWidth, height: naturalHeight };
}

export function createCanvasContext(
  width: number,
  height: number,
  backgroundColor: string,
): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('getContext("2d") returned null');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  return context;
}

function chooseImageFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserPhotos: PhotoAdapter = {
  async pickPhoto() {
    const file = await chooseImageFile();
    return file && loadPhoto(URL.createObjectURL(file));
  },

  async encodeJpeg(photo, { x, y, width, height }, { maxSide, quality }) {
    const scale = Math.min(1, maxSide / Math.max(width, height));
    const context = createCanvasContext(
      Math.round(width * scale),
      Math.round(height * scale),
      'white',
    );
    context.imageSmoothingQuality = 'high';
    context.scale(scale, scale);
    context.drawImage(await decodeImage(photo.uri), -x, -y);

    const blob = await new Promise<Blob | null>(resolve =>
      context.canvas.toBlob(resolve, 'image/jpeg', quality / 100),
    );
    if (!blob) throw new Error(`Cannot encode a ${width}x${height} region`);
    return {
      byteCount: blob.size,
      appendToForm: (form, fieldName) =>
        form.append(fieldName, blob, 'label.jpg'),
    };
  },
};
