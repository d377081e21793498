import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import Icon from './Icon';

const ACTION_WIDTH = 96;

interface Props extends PropsWithChildren {
  onDelete(): void;
}

export default function SwipeToDelete({
  onDelete,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);

  function deleteRow(): void {
    // The list reuses this view for another row, and a failed deletion keeps this one.
    swipeable.current?.reset();
    // `reset` leaves the opening animation of the action's progress running.
    swipeable.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableWillOpen={deleteRow}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: palette.quality.red }]}>
          <Icon name="trash" color={palette.actionTextColor} size={24} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    // Without a margin, the fill shows around the closed row's rounded corners.
    margin: 2,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
