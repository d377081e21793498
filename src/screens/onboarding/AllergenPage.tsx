import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import AllergenChecklist from '../../components/Profile/AllergenChecklist';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useHousehold } from '../../hooks/useHousehold';
import OnboardingPage, { type OnboardingProgress } from './OnboardingPage';

interface Props {
  progress: OnboardingProgress;
}

export default function AllergenPage({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const isGuardActive = useDoubleTapGuard();
  const [owner] = useHousehold();
  const hasSelection = owner.allergens.length > 0;
  return (
    <OnboardingPage
      progress={progress}
      title={t('onboarding.allergens.title')}
      subtitle={t('onboarding.allergens.subtitle')}
      footer={
        <Button
          variant={hasSelection ? 'primary' : 'secondary'}
          label={t(hasSelection ? 'common.next' : 'common.skip')}
          onPress={progress.goForward}
          isDisabled={isGuardActive}
        />
      }
    >
      <AllergenChecklist member={owner} />
    </OnboardingPage>
  );
}
