import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useSaveEdit } from '../../hooks/useSaveEdit';
import type { RootNavigation } from '../../types/navigation.type';
import OnboardingPage, { type OnboardingProgress } from './OnboardingPage';
import PackageIllustration from './PackageIllustration';

interface Props {
  progress: OnboardingProgress;
}

export default function AccountPage({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { onboarding } = useServices();
  const saveEdit = useSaveEdit();

  async function finishOnboarding(
    routeNames: ('Tabs' | 'SignIn')[],
  ): Promise<void> {
    await saveEdit(onboarding.completeOnboarding());
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({ name })),
    });
  }

  const footer = (
    <>
      <Button
        label={t('signIn.title')}
        onPress={() => finishOnboarding(['Tabs', 'SignIn'])}
      />
      <Button
        variant="secondary"
        label={t('signIn.skip')}
        onPress={() => finishOnboarding(['Tabs'])}
      />
    </>
  );

  return (
    <OnboardingPage
      progress={progress}
      title={t('onboarding.account.title')}
      subtitle={t('onboarding.account.subtitle')}
      footer={footer}
    >
      <PackageIllustration icon="cloud-done" tone="success" />
      <Card>
        <ListRow
          icon="phone-portrait"
          title={t('onboarding.account.localTitle')}
          detail={t('onboarding.account.localDetail')}
        />
      </Card>
    </OnboardingPage>
  );
}
