import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { parseTypedBarcode } from '../../helpers/barcode.helper';
import type { Barcode } from '../../types/lookup.type';
import Button from '../Button';
import Card from '../Card';
import TextField from '../TextField';

interface Props {
  isAutoFocused: boolean;
  onBarcode(barcode: Barcode): void;
}

export default function ManualEntry({
  isAutoFocused,
  onBarcode,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function submitCode(): void {
    const result = parseTypedBarcode(text);
    if ('error' in result) {
      setErrorMessage(t(`scan.error.${result.error}`));
      return;
    }
    Keyboard.dismiss();
    onBarcode(result.barcode);
  }

  return (
    <Card>
      <TextField
        label={t('scan.barcodeNumber')}
        placeholder={t('scan.barcodePlaceholder')}
        inputMode="numeric"
        autoFocus={isAutoFocused}
        selectTextOnFocus
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <Button label={t('scan.lookUp')} onPress={submitCode} />
    </Card>
  );
}
