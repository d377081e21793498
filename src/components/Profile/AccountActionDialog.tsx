import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { describeAccountError } from '../../helpers/accountError.helper';
import { showToast } from '../../helpers/toast.helper';
import { useObservable } from '../../hooks/useObservable';
import ConfirmDialog from '../ConfirmDialog';

export type AccountAction = 'signOut' | 'deleteAccount';

interface Props {
  action: AccountAction;
  onClose(): void;
}

export default function AccountActionDialog({
  action,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { account, sync } = useServices();
  const { unsentEditCount, refusedRecordCount } = useObservable(sync.status);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => account[action](),
    onSuccess() {
      onClose();
      showToast(t(`account.${action}.done`));
    },
  });

  function getWarning(): string | null {
    if (error) return describeAccountError(t, error);
    const count = unsentEditCount + refusedRecordCount;
    return action === 'signOut' && count > 0
      ? t('account.unsentWarning', { count })
      : null;
  }

  return (
    <ConfirmDialog
      title={t(`account.${action}.question`)}
      message={t(`account.${action}.message`)}
      warning={getWarning()}
      confirmLabel={t(`account.${action}.action`)}
      isBusy={isPending}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}
