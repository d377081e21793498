import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import OnboardingPage, { type OnboardingProgress } from './OnboardingPage';
import PackageIllustration from './PackageIllustration';

interface Props {
  progress: OnboardingProgress;
}

export default function CameraPage({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices().device;
  // Onboarding continues whatever the answer is; Scan explains a refusal.
  const { mutate: requestPermission, isPending } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSettled: progress.goForward,
  });

  return (
    <OnboardingPage
      progress={progress}
      title={t('onboarding.camera.title')}
      subtitle={t('onboarding.camera.subtitle')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={requestPermission}
          isBusy={isPending}
        />
      }
    >
      <PackageIllustration icon="camera" tone="success" />
      <Card>
        <ListRow
          icon="lock-closed"
          title={t('onboarding.camera.privacyTitle')}
          detail={t('onboarding.camera.privacyDetail')}
        />
      </Card>
    </OnboardingPage>
  );
}
