import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { COSMETIC_ICON, LIGHT_STYLES } from '../../constants/verdictStyles';
import OnboardingPage, { type OnboardingProgress } from './OnboardingPage';
import PackageIllustration from './PackageIllustration';

const SLIDES = {
  verdict: [
    { key: 'green', ...LIGHT_STYLES.green },
    { key: 'orange', ...LIGHT_STYLES.orange },
    { key: 'red', ...LIGHT_STYLES.red },
  ],
  alerts: [
    { key: 'contains', tone: 'danger', icon: 'warning' },
    { key: 'traces', tone: 'caution', icon: 'alert-circle' },
    { key: 'unknown', tone: 'neutral', icon: 'help-circle' },
  ],
  more: [
    { key: 'cosmetics', tone: 'info', icon: COSMETIC_ICON },
    { key: 'alternatives', tone: 'success', icon: 'swap-horizontal' },
    { key: 'collections', tone: 'success', icon: 'bookmarks' },
  ],
} as const;

interface Props {
  slide: keyof typeof SLIDES;
  progress: OnboardingProgress;
}

export default function IntroSlide({ slide, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const features = SLIDES[slide];
  return (
    <OnboardingPage
      progress={progress}
      title={t(`onboarding.${slide}.title`)}
      subtitle={t(`onboarding.${slide}.subtitle`)}
      footer={<Button label={t('common.next')} onPress={progress.goForward} />}
    >
      <PackageIllustration icon={features[0].icon} tone={features[0].tone} />
      <Card>
        {features.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`onboarding.feature.${key}.title`)}
            detail={t(`onboarding.feature.${key}.detail`)}
          />
        ))}
      </Card>
    </OnboardingPage>
  );
}
