import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInFlow } from '../../hooks/useSignIn';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import TextField from '../TextField';

interface Props {
  flow: SignInFlow;
  email: string;
  /** Another account would replace this one's local data, which only sign-out may do. */
  isEmailLocked: boolean;
  onChangeEmail(email: string): void;
}

export default function EmailForm({
  flow,
  email,
  isEmailLocked,
  onChangeEmail,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="mail"
        title={t('signIn.emailTitle')}
        detail={t(
          isEmailLocked ? 'signIn.lockedMessage' : 'signIn.emailMessage',
        )}
      />
      <TextField
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={isEmailLocked}
        value={email}
        errorMessage={flow.errorMessage}
        onChangeText={onChangeEmail}
        onSubmitEditing={() => flow.requestCode(email)}
      />
      <Button
        label={t('signIn.sendCode')}
        onPress={() => flow.requestCode(email)}
        isBusy={flow.isBusy}
      />
    </Card>
  );
}
