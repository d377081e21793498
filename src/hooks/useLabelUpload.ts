import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { analyzeProduct } from '../analysis/analyzeProduct';
import { useServices } from '../context/ServicesContext';
import { createEmptyProduct } from '../helpers/labelResult.helper';
import { showToast } from '../helpers/toast.helper';
import type { LabelFailure } from '../services/label.service';
import type { CropRegion, Photo } from '../types/device.type';
import type { ProductKind } from '../types/product.type';
import { useSaveEdit } from './useSaveEdit';

export type UploadState = 'idle' | 'sending' | LabelFailure;

interface LabelUpload {
  state: UploadState;
  /** Resolves to whether a label result was stored. */
  sendPhoto(photo: Photo, region: CropRegion): Promise<boolean>;
  cancelUpload(): void;
}

/** Without `knownKind`, the recognised text decides between food and cosmetic. */
export function useLabelUpload(
  barcode: string,
  knownKind?: ProductKind,
): LabelUpload {
  const { t } = useTranslation();
  const { labels, labelResults, products } = useServices();
  const saveEdit = useSaveEdit();
  const [state, setState] = useState<UploadState>('idle');
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  /** The previous result may hold the user's corrections, so replacing it can be undone. */
  async function replaceResult(ingredientsText: string): Promise<void> {
    const previousResult = await labelResults.getResult(barcode);
    const databaseProduct = await products.getCachedProduct(barcode);
    await labelResults.saveResult({
      barcode,
      ingredientsText,
      kind:
        knownKind ??
        analyzeProduct({ ...createEmptyProduct(barcode), ingredientsText })
          .kind,
      name: previousResult?.name ?? null,
      hasDatabaseRecord: Boolean(
        databaseProduct ?? previousResult?.hasDatabaseRecord,
      ),
    });
    if (previousResult)
      showToast(t('label.replaced'), () =>
        saveEdit(labelResults.saveResult(previousResult)),
      );
  }

  async function sendPhoto(photo: Photo, region: CropRegion): Promise<boolean> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setState('sending');
    const reading = await labels.readLabel(photo, region, signal);
    if (!reading || signal.aborted) return false;
    if ('failure' in reading) {
      setState(reading.failure);
      return false;
    }

    const isSaved = await saveEdit(replaceResult(reading.ingredientsText));
    setState('idle');
    return isSaved;
  }

  function cancelUpload(): void {
    controller.current?.abort();
    setState('idle');
  }

  return { state, sendPhoto, cancelUpload };
}
