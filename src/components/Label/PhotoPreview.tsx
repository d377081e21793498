import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { FULL_CROP_BOX, getCropRegion } from '../../helpers/crop.helper';
import { useLabelUpload } from '../../hooks/useLabelUpload';
import type { Photo } from '../../types/device.type';
import type { ProductKind } from '../../types/product.type';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ErrorBanner from '../ErrorBanner';
import Row from '../Row';
import CropEditor from './CropEditor';

interface Props {
  code: string;
  kind?: ProductKind;
  photo: Photo;
  onRetake(): void;
  onResult(): void;
}

export default function PhotoPreview({
  code,
  kind,
  photo,
  onRetake,
  onResult,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [cropBox, setCropBox] = useState(FULL_CROP_BOX);
  const { state, sendPhoto, cancelUpload } = useLabelUpload(code, kind);
  const isSending = state === 'sending';

  async function sendCrop(): Promise<void> {
    if (await sendPhoto(photo, getCropRegion(cropBox, photo))) onResult();
  }

  return (
    <Card style={styles.card}>
      <CropEditor
        photo={photo}
        box={cropBox}
        isEditable={!isSending}
        onChange={setCropBox}
      />
      {state === 'idle' || isSending ? (
        <AppText isSecondary isCentered maxFontSizeMultiplier={1.4}>
          {t(isSending ? 'label.reading' : 'label.cropHint')}
        </AppText>
      ) : (
        <ErrorBanner message={t(`label.error.${state}`)} />
      )}
      <Row isWrapping>
        <Button
          variant="secondary"
          label={t(isSending ? 'common.cancel' : 'label.retake')}
          onPress={isSending ? cancelUpload : onRetake}
          isGrowing
        />
        <Button
          icon="send"
          label={t('label.send')}
          onPress={sendCrop}
          isBusy={isSending}
          isGrowing
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
