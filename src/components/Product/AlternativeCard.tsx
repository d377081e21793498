import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { SCREEN_READER_HIT_SLOP, SPACING } from '../../constants/layout';
import { LIGHT_STYLES } from '../../constants/verdictStyles';
import { getProductName } from '../../helpers/verdictText.helper';
import type { EvaluatedProduct } from '../../types/evaluation.type';
import AppText from '../AppText';
import Card from '../Card';
import ProductImage from '../ProductImage';
import Tag from '../Tag';
import TagList from '../TagList';
import { getLightTag } from '../verdictTags';

interface Props {
  alternative: EvaluatedProduct;
  onPress(): void;
}

export default function AlternativeCard({
  alternative: { product, evaluation },
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = getProductName(t, product.barcode, product);
  const scoreText = t('score.short', { score: evaluation.score });
  const lightTag = getLightTag(t, evaluation);

  return (
    <Pressable
      hitSlop={SCREEN_READER_HIT_SLOP}
      accessibilityRole="button"
      accessibilityLabel={[name, product.brand, lightTag.label, scoreText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={styles.card}>
        <ProductImage
          url={product.thumbnailUrl ?? product.imageUrl}
          kind="food"
          height={120}
          width="100%"
        />
        <View>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {product.brand}
          </AppText>
        </View>
        <TagList tags={[lightTag]} />
        <View style={styles.badge}>
          <Tag
            isSolid
            tone={LIGHT_STYLES[evaluation.light].tone}
            label={scoreText}
          />
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  badge: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  pressed: { opacity: 0.55 },
});
