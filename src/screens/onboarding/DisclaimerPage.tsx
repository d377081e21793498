import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DisclaimerCard from '../../components/DisclaimerCard';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import OnboardingPage, { type OnboardingProgress } from './OnboardingPage';
import PackageIllustration from './PackageIllustration';

interface Props {
  progress: OnboardingProgress;
}

export default function DisclaimerPage({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const isGuardActive = useDoubleTapGuard();
  return (
    <OnboardingPage
      progress={progress}
      title={t('onboarding.disclaimer.title')}
      subtitle={t('onboarding.disclaimer.subtitle')}
      footer={
        <Button
          label={t('onboarding.disclaimer.accept')}
          onPress={progress.goForward}
          isDisabled={isGuardActive}
        />
      }
    >
      <PackageIllustration icon="document-text" tone="caution" />
      <DisclaimerCard />
    </OnboardingPage>
  );
}
