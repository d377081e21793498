import { type ReactNode, useState } from 'react';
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
import { useOpenAlternative } from '../../hooks/useOpenAlternative';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import type { EvaluatedProduct } from '../../types/evaluation.type';
import type { ProductRequest } from '../../types/navigation.type';
import AlternativeCard from './AlternativeCard';

interface Props {
  alternatives: EvaluatedProduct[];
  onChoose(request: ProductRequest): void;
}

/** Leaves vertical drags to the page's scroll view. */
function restrictToHorizontalPan(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export default function AlternativeCarousel({
  alternatives,
  onChoose,
}: Props): ReactNode {
  const openAlternative = useOpenAlternative(onChoose);
  const width = useWindowDimensions().width - SPACING.md;
  const cardWidth = Math.min(useScaledWidth(172), width - SPACING.xl);
  // The carousel needs a fixed height, and the tallest card depends on the text size.
  const [height, setHeight] = useState(220);

  function fitCardHeight({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(current => Math.max(current, nativeEvent.layout.height));
  }

  return (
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
  );
}

const styles = StyleSheet.create({
  item: { paddingRight: SPACING.sm, paddingBottom: SPACING.xs },
});
