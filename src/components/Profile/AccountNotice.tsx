import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../helpers/toast.helper';
import { useObservable } from '../../hooks/useObservable';
import { useSaveEdit } from '../../hooks/useSaveEdit';
import Banner from '../Banner';
import Button from '../Button';
import Sheet from '../Sheet';

/** Tells the user, on any screen, that the session expired or the account was deleted. */
export default function AccountNotice(): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const state = useObservable(account.state);
  const saveEdit = useSaveEdit();

  useEffect(() => {
    if (state.status === 'expired') showToast(t('account.expired'));
  }, [state.status, t]);

  if (state.status !== 'signed_out' || !state.wasDeletedElsewhere) return null;

  const closeNotice = () => saveEdit(account.acknowledgeDeletion());
  return (
    <Sheet title={t('account.deleteAccount.done')} onClose={closeNotice}>
      <Banner tone="caution" message={t('account.deletedElsewhere')} />
      <Button label={t('common.understood')} onPress={closeNotice} />
    </Sheet>
  );
}
