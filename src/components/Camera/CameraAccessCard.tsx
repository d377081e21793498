import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../helpers/toast.helper';
import type { CameraSession } from '../../hooks/useCameraSession';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';

interface Props {
  session: CameraSession;
}

/** Explains why there is no camera view. Renders nothing when there is one. */
export default function CameraAccessCard({
  session: { access, requestPermission },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices().device;
  if (access === null || access === 'granted') return null;

  if (access === 'unavailable') {
    return (
      <Card title={t('camera.unavailable')}>
        <AppText isSecondary>{t('camera.unavailableMessage')}</AppText>
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={requestPermission}
        />
      </Card>
    );
  }

  return (
    <Card title={t('camera.denied')}>
      <AppText isSecondary>{t('camera.deniedMessage')}</AppText>
      <Row isWrapping>
        {access === 'requestable' && (
          <Button
            label={t('camera.allow')}
            onPress={requestPermission}
            isGrowing
          />
        )}
        <Button
          variant="secondary"
          label={t('camera.openSettings')}
          onPress={() =>
            camera.openSettings().catch(() => showToast(t('common.linkFailed')))
          }
          isGrowing
        />
      </Row>
    </Card>
  );
}
