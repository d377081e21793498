import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, RADIUS } from '../../constants/layout';
import { usePalette } from '../../context/PaletteContext';
import { useLocale } from '../../hooks/useLocale';
import type { Plan } from '../../types/billing.type';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

interface Props {
  plan: Plan;
  isSelected: boolean;
  onSelect(): void;
}

export default function PlanOption({
  plan,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatPrice } = useLocale();
  const name = t(`paywall.plan.${plan.id}`);
  const price = t(`paywall.price.${plan.id}`, {
    amount: formatPrice(plan.price, plan.currency),
  });
  const detail = plan.isTrialEligible ? t('paywall.trial', { price }) : price;
  const colors = isSelected
    ? { ...palette.tones.success, border: palette.actionColor }
    : {
        text: palette.textPrimary,
        fill: palette.cardBackground,
        border: palette.divider,
      };

  return (
    <Touchable
      role="radio"
      label={`${name}, ${detail}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        { backgroundColor: colors.fill, borderColor: colors.border },
      ]}
    >
      <Row>
        <View style={styles.text}>
          <AppText variant="heading" color={colors.text}>
            {name}
          </AppText>
          <AppText color={colors.text}>{detail}</AppText>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? colors.text : palette.controlOutline}
          size={24}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { padding: CARD_GAP, borderRadius: RADIUS.card, borderWidth: 1.5 },
  text: { flex: 1 },
});
