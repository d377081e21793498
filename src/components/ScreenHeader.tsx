import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/layout';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const MAX_LARGE_TITLE_LENGTH = 16;

interface Props {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

export default function ScreenHeader({
  title,
  onBack,
  action,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.slot}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <AppText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        role="heading"
        isCentered
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.slot}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
