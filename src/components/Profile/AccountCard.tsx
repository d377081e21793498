import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import type { RootNavigation } from '../../types/navigation.type';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import AccountActionDialog, { type AccountAction } from './AccountActionDialog';
import SyncStatusRow from './SyncStatusRow';

export default function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const account = useObservable(useServices().account.state);
  const [action, setAction] = useState<AccountAction | null>(null);
  const signInButton = (
    <Button
      variant="secondary"
      label={t('signIn.title')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );

  if (account.status === 'signed_out') {
    return (
      <Card title={t('account.title')}>
        <AppText isSecondary>{t('account.localOnly')}</AppText>
        {signInButton}
      </Card>
    );
  }

  return (
    <Card title={t('account.title')}>
      <ListRow icon="mail" title={account.email} />
      {account.status === 'expired' ? (
        <>
          <Banner tone="caution" message={t('account.expired')} />
          {signInButton}
        </>
      ) : (
        <SyncStatusRow />
      )}
      <ListRow
        icon="log-out"
        title={t('account.signOut.action')}
        onPress={() => setAction('signOut')}
      />
      <ListRow
        icon="trash"
        tone="danger"
        title={t('account.deleteAccount.action')}
        onPress={() => setAction('deleteAccount')}
      />
      {action && (
        <AccountActionDialog action={action} onClose={() => setAction(null)} />
      )}
    </Card>
  );
}
