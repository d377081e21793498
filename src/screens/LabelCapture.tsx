import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import PhotoPreview from '../components/Label/PhotoPreview';
import PhotoSource from '../components/Label/PhotoSource';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import StatusView from '../components/StatusView';
import { useServices } from '../context/ServicesContext';
import { useObservable } from '../hooks/useObservable';
import type { Photo } from '../types/device.type';
import type { RootScreenProps } from '../types/navigation.type';

export default function LabelCapture({
  navigation,
  route,
}: RootScreenProps<'LabelCapture'>): ReactNode {
  const { t } = useTranslation();
  const account = useObservable(useServices().account.state);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const header = (
    <ScreenHeader title={t('label.title')} onBack={navigation.goBack} />
  );

  if (account.status !== 'signed_in') {
    return (
      <Screen header={header}>
        <StatusView
          icon="person"
          title={t('label.signInTitle')}
          message={t('label.signInMessage')}
        >
          <Button
            label={t('signIn.title')}
            onPress={() => navigation.navigate('SignIn', { isForLabel: true })}
          />
        </StatusView>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={photo === null}>
      {photo ? (
        <PhotoPreview
          {...route.params}
          photo={photo}
          onRetake={() => setPhoto(null)}
          onResult={navigation.goBack}
        />
      ) : (
        <PhotoSource onPhoto={setPhoto} />
      )}
    </Screen>
  );
}
