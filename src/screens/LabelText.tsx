import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_INGREDIENTS_LENGTH } from '../analysis/limits';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ChipGroup from '../components/ChipGroup';
import ConfirmDialog from '../components/ConfirmDialog';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import TextField from '../components/TextField';
import { useServices } from '../context/ServicesContext';
import { MAX_LABEL_NAME_LENGTH } from '../helpers/validation.helper';
import { useSaveEdit } from '../hooks/useSaveEdit';
import { useUndoableDeletion } from '../hooks/useUndoableDeletion';
import type { RootScreenProps } from '../types/navigation.type';

export default function LabelText({
  navigation,
  route: { params: result },
}: RootScreenProps<'LabelText'>): ReactNode {
  const { t } = useTranslation();
  const { labelResults } = useServices();
  const saveEdit = useSaveEdit();
  const deleteWithUndo = useUndoableDeletion();
  const [text, setText] = useState(result.ingredientsText);
  const [kind, setKind] = useState(result.kind);
  const [name, setName] = useState(result.name ?? '');
  const [phase, setPhase] = useState<
    'editing' | 'confirmingDiscard' | 'closing'
  >('editing');
  const hasChanges =
    text !== result.ingredientsText ||
    kind !== result.kind ||
    name !== (result.name ?? '');

  usePreventRemove(hasChanges && phase !== 'closing', () =>
    setPhase('confirmingDiscard'),
  );
  useEffect(() => {
    if (phase === 'closing') navigation.goBack();
  }, [phase, navigation]);

  function validateText(): string | null {
    if (text.trim() === '') return t('labelText.empty');
    return text.length > MAX_INGREDIENTS_LENGTH
      ? t('labelText.tooLong', { length: MAX_INGREDIENTS_LENGTH })
      : null;
  }

  async function saveResult(): Promise<void> {
    if (
      await saveEdit(
        labelResults.saveResult({
          ...result,
          ingredientsText: text,
          kind,
          name,
        }),
      )
    )
      setPhase('closing');
  }

  async function deleteResult(): Promise<void> {
    const isDeleted = await deleteWithUndo({
      message: t('labelText.deleted'),
      deleteRecord: () => labelResults.deleteResult(result.barcode),
      restoreRecord: () => labelResults.saveResult(result),
    });
    if (isDeleted) setPhase('closing');
  }

  const errorMessage = validateText();
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t('labelText.delete')}
      onPress={deleteResult}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('labelText.title')}
          onBack={navigation.goBack}
          action={deleteButton}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          onPress={saveResult}
          isDisabled={errorMessage !== null}
        />
      }
    >
      <ChipGroup
        label={t('labelText.kind')}
        selectedValue={kind}
        onSelect={setKind}
        options={[
          { value: 'food', icon: 'restaurant', label: t('labelText.food') },
          { value: 'cosmetic', icon: 'water', label: t('light.cosmetic') },
        ]}
      />
      {!result.hasDatabaseRecord && (
        <TextField
          label={t('labelText.name')}
          value={name}
          maxLength={MAX_LABEL_NAME_LENGTH}
          onChangeText={setName}
        />
      )}
      <TextField
        multiline
        autoCorrect={false}
        label={t('labelText.field')}
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        style={styles.input}
      />
      <AppText isSecondary>{t('labelText.hint')}</AppText>
      {phase === 'confirmingDiscard' && (
        <ConfirmDialog
          title={t('labelText.discardQuestion')}
          message={t('labelText.discardMessage')}
          confirmLabel={t('labelText.discard')}
          onConfirm={() => setPhase('closing')}
          onClose={() => setPhase('editing')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 220, verticalAlign: 'top' },
});
