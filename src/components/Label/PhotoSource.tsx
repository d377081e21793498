import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCameraSession } from '../../hooks/useCameraSession';
import type { Photo, PhotoCameraHandle } from '../../types/device.type';
import AppText from '../AppText';
import Button from '../Button';
import CameraAccessCard from '../Camera/CameraAccessCard';
import CameraFrame from '../Camera/CameraFrame';
import ErrorBanner from '../ErrorBanner';
import Row from '../Row';

interface Props {
  onPhoto(photo: Photo): void;
}

export default function PhotoSource({ onPhoto }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera, photos } = useServices().device;
  const session = useCameraSession();
  const cameraHandle = useRef<PhotoCameraHandle>(null);
  const {
    mutate: acquirePhoto,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async (source: 'camera' | 'library') =>
      source === 'library'
        ? photos.pickPhoto()
        : cameraHandle.current?.capturePhoto(),
    onSuccess: photo => photo && onPhoto(photo),
  });
  const hasCamera = session.access === 'granted';

  return (
    <>
      {hasCamera && (
        <CameraFrame session={session} hint={t('label.hint')}>
          <camera.PhotoCamera {...session.viewProps} ref={cameraHandle} />
        </CameraFrame>
      )}
      <CameraAccessCard session={session} />
      {isError && <ErrorBanner message={t('label.error.capture')} />}
      <Row isWrapping>
        <Button
          variant={hasCamera ? 'secondary' : 'primary'}
          icon="images-outline"
          label={t('label.choosePhoto')}
          onPress={() => acquirePhoto('library')}
          isDisabled={isPending}
          isGrowing
        />
        {hasCamera && (
          <Button
            icon="camera"
            label={t('label.takePhoto')}
            onPress={() => acquirePhoto('camera')}
            isDisabled={isPending}
            isGrowing
          />
        )}
      </Row>
      <AppText variant="caption" isSecondary isCentered>
        {t('label.privacy')}
      </AppText>
    </>
  );
}
