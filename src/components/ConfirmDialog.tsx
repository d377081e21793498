import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';
import Dialog from './Dialog';
import Row from './Row';

interface Props {
  title: string;
  message: string;
  /** A further consequence, or the reason why the action failed. */
  warning?: string | null;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. */
export default function ConfirmDialog({
  title,
  message,
  warning,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      {warning ? <Banner tone="danger" message={warning} /> : null}
      <Row isWrapping>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          isGrowing
        />
        <Button
          variant="danger"
          label={confirmLabel}
          onPress={onConfirm}
          isBusy={isBusy}
          isGrowing
        />
      </Row>
    </Dialog>
  );
}
