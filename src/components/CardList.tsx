import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';

// New rows appear at the top, which must not push the list into a scrolled position.
const SCROLL_ANCHORING = { disabled: true };

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards within the page margins. */
export default function CardList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  separator: { height: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
});
