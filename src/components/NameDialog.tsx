import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Dialog from './Dialog';
import Row from './Row';
import TextField from './TextField';

interface Props {
  title: string;
  initialName?: string;
  /** Returns the message for an invalid name, or `null`. */
  validateName(name: string): string | null;
  saveName(name: string): Promise<unknown>;
  onClose(): void;
}

export default function NameDialog({
  title,
  initialName = '',
  validateName,
  saveName,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: () => saveName(name),
    onSuccess: onClose,
    onError: () => setErrorMessage(t('common.saveFailed')),
  });

  function submitName(): void {
    const message = validateName(name);
    setErrorMessage(message);
    if (message === null && !isPending) mutate();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        autoFocus
        label={t('common.name')}
        value={name}
        errorMessage={errorMessage}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Row isWrapping>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          isGrowing
        />
        <Button
          label={t('common.save')}
          onPress={submitName}
          isBusy={isPending}
          isGrowing
        />
      </Row>
    </Dialog>
  );
}
