import { type ReactElement, useImperativeHandle } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../../types/device.type';
import { createUprightPhoto } from '../photoAdapter';
import BackCamera from './BackCamera';

export default function PhotoCamera({
  ref,
  ...cameraProps
}: PhotoCameraProps): ReactElement {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await output.capturePhotoToFile(
          { flashMode: 'off' },
          {},
        );
        return createUprightPhoto(`file://${filePath}`);
      },
    }),
    [output],
  );

  return <BackCamera output={output} {...cameraProps} />;
}
