import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useSaveEdit } from '../../hooks/useSaveEdit';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { ALLERGENS, type MemberProfile } from '../../types/profile.type';
import Checkbox from '../Checkbox';

interface Props {
  member: MemberProfile;
}

export default function AllergenChecklist({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const { profile } = useServices();
  const saveEdit = useSaveEdit();
  const flexBasis = useScaledWidth(124);

  return (
    <View style={styles.grid}>
      {ALLERGENS.map(allergen => (
        <Checkbox
          key={allergen}
          label={t(`allergen.${allergen}`)}
          isChecked={member.allergens.includes(allergen)}
          onChange={isChecked =>
            saveEdit(profile.setAllergen(member.id, allergen, isChecked))
          }
          style={[styles.cell, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  cell: { flexGrow: 1, flexShrink: 1 },
});
