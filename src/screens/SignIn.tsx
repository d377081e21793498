import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import CodeForm from '../components/SignIn/CodeForm';
import EmailForm from '../components/SignIn/EmailForm';
import StatusView from '../components/StatusView';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../helpers/toast.helper';
import { useObservable } from '../hooks/useObservable';
import { useSignIn } from '../hooks/useSignIn';
import type { RootScreenProps } from '../types/navigation.type';

export default function SignIn({
  navigation,
  route,
}: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { account, device } = useServices();
  const accountState = useObservable(account.state);
  const [email, setEmail] = useState(
    accountState.status === 'expired' ? accountState.email : '',
  );
  const flow = useSignIn(() => {
    if (route.params?.isForLabel) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'ScanTab' });
      showToast(t('signIn.done'));
    }
  });

  function renderForm(): ReactNode {
    if (device.endpoints.apiUrl === null) {
      return (
        <StatusView
          icon="cloud-offline"
          tone="neutral"
          title={t('signIn.noServer')}
          message={t('signIn.noServerMessage')}
        />
      );
    }
    if (flow.recipient === null)
      return (
        <EmailForm
          flow={flow}
          email={email}
          isEmailLocked={accountState.status === 'expired'}
          onChangeEmail={setEmail}
        />
      );
    return <CodeForm flow={flow} recipient={flow.recipient} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('signIn.title')} onBack={navigation.goBack} />
      }
    >
      {renderForm()}
      {accountState.status === 'signed_out' && (
        <Button
          variant="secondary"
          label={t('signIn.skip')}
          onPress={navigation.goBack}
        />
      )}
      <AppText variant="caption" isSecondary isCentered>
        {t('signIn.smallPrint')}
      </AppText>
    </Screen>
  );
}
