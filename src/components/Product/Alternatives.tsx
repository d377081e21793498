import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
} from 'react-native-reanimated-carousel';
import { SPACING } from '../../constants/layout';
import { useAlternatives } from '../../hooks/useAlternatives';
import { useOpenAlternative } from '../../hooks/useOpenAlternative';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import type { RootNavigation } from '../../types/navigation.type';
import type { Product } from '../../types/product.type';
import AppText from '../AppText';
import AlternativeCard from './AlternativeCard';

interface Props {
  product: Product;
}

/** Leaves vertical drags to the page's scroll view. */
function restrictToHorizontalPan(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export default function Alternatives({ product }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const alternatives = useAlternatives(product);
  const openAlternative = useOpenAlternative(request =>
    navigation.push('Product', request),
  );
  const width = useWindowDimensions().width - SPACING.md;
  const cardWidth = Math.min(useScaledWidth(172), width - SPACING.xl);
  // The carousel needs a fixed height, and the tallest card depends on the text size.
  const [height, setHeight] = useState(220);
  if (alternatives.length === 0) return null;

  function fitCardHeight({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(current => Math.max(current, nativeEvent.layout.height));
  }

  return (
    <>
      <AppText variant="heading" role="heading">
        {t('product.alternatives')}
      </AppText>
      <Carousel
        data={alternatives}
        keyExtractor={alternative => alternative.product.barcode}
        loop={false}
        overscrollEnabled={false}
        itemSize={cardWidth}
        style={{ width, height }}
        onConfigurePanGesture={restrictToHorizontalPan}
        renderItem={({ item }) => (
          <View onLayout={fitCardHeight} style={styles.item}>
            <AlternativeCard
              alternative={item}
              onPress={() => openAlternative(item.product)}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingRight: SPACING.sm, paddingBottom: SPACING.xs },
});
