import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { RISK_TONES } from '../constants/verdictStyles';
import { usePalette } from '../context/PaletteContext';
import { useLocale } from '../hooks/useLocale';
import type { Additive } from '../types/additive.type';
import AdditiveDetails from './AdditiveDetails';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Sheet from './Sheet';
import Tag from './Tag';
import Touchable from './Touchable';

interface Props {
  additive: Additive;
  /** Replaces the additive's function under its name. */
  detail?: string;
}

/** An additive with its risk level; pressing it opens its sheet. */
export default function AdditiveRow({ additive, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { language } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A label may name only a group, such as modified starch, whose code is E14xx.
  const code = additive.code.replace(
    /^(E\d+)xx$/,
    (_, prefix) => `${prefix}00–${prefix}99`,
  );
  const title = additive.name ? `${code} · ${additive.name[language]}` : code;
  const riskName = t(`additives.risk.${additive.risk}`);
  const caption = detail ?? additive.functionName?.[language];

  return (
    <>
      <Touchable
        label={[title, riskName, caption].filter(Boolean).join(', ')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row>
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <Row isWrapping gap={SPACING.xs}>
              <Tag tone={RISK_TONES[additive.risk]} label={riskName} />
              <AppText variant="caption" isSecondary>
                {caption}
              </AppText>
            </Row>
          </View>
          <Icon
            name="chevron-forward"
            color={palette.textSecondary}
            size={18}
          />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <AdditiveDetails additive={additive} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 3 },
});
