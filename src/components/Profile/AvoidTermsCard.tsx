import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_GAP, RADIUS, SPACING } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import {
  MAX_AVOID_TERMS,
  MAX_AVOID_TERM_LENGTH,
  MIN_AVOID_TERM_LENGTH,
  validateAvoidTerm,
} from '../../helpers/validation.helper';
import { usePersonalAlertGate } from '../../hooks/usePersonalAlertGate';
import { useSaveEdit } from '../../hooks/useSaveEdit';
import { useUndoableDeletion } from '../../hooks/useUndoableDeletion';
import type { MemberProfile } from '../../types/profile.type';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import TextField from '../TextField';
import Touchable from '../Touchable';
import PremiumTag from './PremiumTag';

const TERM_LIMITS = {
  minimum: MIN_AVOID_TERM_LENGTH,
  length: MAX_AVOID_TERM_LENGTH,
  limit: MAX_AVOID_TERMS,
};

interface Props {
  member: MemberProfile;
}

export default function AvoidTermsCard({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette().tones.success;
  const { profile } = useServices();
  const saveEdit = useSaveEdit();
  const deleteWithUndo = useUndoableDeletion();
  const runWithPremium = usePersonalAlertGate('avoidTerms');
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function addTerm(): Promise<void> {
    const error = validateAvoidTerm(text, member.avoidTerms);
    setErrorMessage(error && t(`avoidTerms.error.${error}`, TERM_LIMITS));
    if (!error && (await saveEdit(profile.addAvoidTerm(member.id, text))))
      setText('');
  }

  function removeTerm(term: string): Promise<boolean> {
    return deleteWithUndo({
      message: t('avoidTerms.removed', { term }),
      deleteRecord: () => profile.removeAvoidTerm(member.id, term),
      restoreRecord: () => profile.addAvoidTerm(member.id, term),
    });
  }

  return (
    <Card title={t('avoidTerms.title')} accessory={<PremiumTag />}>
      <TextField
        label={t('avoidTerms.field')}
        placeholder={t('avoidTerms.placeholder')}
        autoCapitalize="none"
        submitBehavior="submit"
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={() => runWithPremium(addTerm)}
        action={
          <Button
            label={t('common.add')}
            onPress={() => runWithPremium(addTerm)}
          />
        }
      />
      {member.avoidTerms.length > 0 && (
        <Row isWrapping style={styles.terms}>
          {member.avoidTerms.map(term => (
            <Touchable
              key={term}
              label={t('avoidTerms.remove', { term })}
              onPress={() => removeTerm(term)}
              style={styles.term}
            >
              <Row
                gap={4}
                style={[styles.chip, { backgroundColor: colors.fill }]}
              >
                <AppText variant="label" color={colors.text}>
                  {term}
                </AppText>
                <Icon name="close" color={colors.text} size={16} />
              </Row>
            </Touchable>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { columnGap: SPACING.xs, rowGap: 0 },
  term: { maxWidth: '100%' },
  chip: {
    paddingHorizontal: CARD_GAP,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
});
