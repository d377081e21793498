import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, type SignInFlow } from '../../hooks/useSignIn';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Row from '../Row';
import TextField from '../TextField';

interface Props {
  flow: SignInFlow;
  recipient: string;
}

export default function CodeForm({ flow, recipient }: Props): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = flow.secondsUntilResend;

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code)
      flow.verifyCode(digits);
  }

  function resendCode(): void {
    setCode('');
    flow.requestCode(recipient);
  }

  return (
    <Card>
      <ListRow
        icon="keypad"
        title={t('signIn.codeTitle')}
        detail={t('signIn.codeMessage', { email: recipient })}
      />
      <TextField
        autoFocus
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        errorMessage={flow.errorMessage}
        onChangeText={changeCode}
        onSubmitEditing={() => flow.verifyCode(code)}
      />
      <Button
        label={t('signIn.verify')}
        onPress={() => flow.verifyCode(code)}
        isBusy={flow.isBusy}
      />
      <Row isWrapping gap={0}>
        <Button
          variant="link"
          label={
            seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')
          }
          onPress={resendCode}
          isDisabled={seconds > 0 || flow.isBusy}
          isGrowing
        />
        <Button
          variant="link"
          label={t('signIn.changeEmail')}
          onPress={flow.changeEmail}
          isDisabled={flow.isBusy}
          isGrowing
        />
      </Row>
    </Card>
  );
}
