import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { classifyRequestError } from '../helpers/requestError.helper';
import { getServerErrorCode } from '../helpers/serverError.helper';
import type {
  AppDependencies,
  CropRegion,
  JpegFile,
  JpegOptions,
  Photo,
} from '../types/device.type';

const MAX_PHOTO_BYTES = 4_000_000;
const UPLOAD_TIMEOUT_MS = 30_000;

/** Tried in order until the file fits in `MAX_PHOTO_BYTES`. */
const ENCODINGS: JpegOptions[] = [
  { maxSide: 2000, quality: 85 },
  { maxSide: 1400, quality: 70 },
];

const responseSchema = z.object({ ingredientsText: z.string() });

export type LabelFailure =
  | 'unreadable'
  | 'invalid_photo'
  | 'timeout'
  | 'offline'
  | 'unauthorised'
  | 'premium_required'
  | 'rate_limited'
  | 'server';

export type LabelReading =
  { ingredientsText: string } | { failure: LabelFailure };

export interface LabelService {
  /** Resolves to `null` when `signal` aborts the request. */
  readLabel(
    photo: Photo,
    region: CropRegion,
    signal: AbortSignal,
  ): Promise<LabelReading | null>;
}

interface Dependencies extends Pick<AppDependencies, 'photos' | 'locale'> {
  serverClient: AxiosInstance;
}

function toFailedReading(error: unknown): LabelReading | null {
  if (getServerErrorCode(error) === 'premium_required')
    return { failure: 'premium_required' };
  const kind = classifyRequestError(error);
  if (kind === 'cancelled') return null;
  if (kind === 'refused') return { failure: 'invalid_photo' };
  return { failure: kind === 'unexpected' ? 'server' : kind };
}

export function createLabelService({
  photos,
  locale,
  serverClient,
}: Dependencies): LabelService {
  async function encodePhoto(
    photo: Photo,
    region: CropRegion,
  ): Promise<JpegFile | null> {
    for (const options of ENCODINGS) {
      const file = await photos.encodeJpeg(photo, region, options);
      if (file.byteCount <= MAX_PHOTO_BYTES) return file;
    }
    return null;
  }

  async function uploadPhoto(
    file: JpegFile,
    signal: AbortSignal,
  ): Promise<string> {
    const form = new FormData();
    file.appendToForm(form, 'photo');
    const response = await serverClient.postForm('/labels', form, {
      params: { language: locale.getValue().language },
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return responseSchema.parse(response.data).ingredientsText.trim();
  }

  return {
    async readLabel(photo, region, signal) {
      const file = await encodePhoto(photo, region).catch(() => null);
      if (!file) return { failure: 'invalid_photo' };
      try {
        const ingredientsText = await uploadPhoto(file, signal);
        return ingredientsText
          ? { ingredientsText }
          : { failure: 'unreadable' };
      } catch (error) {
        return toFailedReading(error);
      }
    },
  };
}
