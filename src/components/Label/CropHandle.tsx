import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import { DARK_SURFACE } from '../../constants/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/layout';
import {
  CROP_CORNERS,
  type CropBox,
  type CropCorner,
  moveCropCorner,
  type Size,
} from '../../helpers/crop.helper';

const ACCESSIBILITY_STEP = 0.05;

interface Props {
  corner: CropCorner;
  box: CropBox;
  displaySize: Size;
  onChange(box: CropBox): void;
}

export default function CropHandle({
  corner,
  box,
  displaySize,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dragStart = useRef({ box, pageX: 0, pageY: 0 });
  const [xEdge, yEdge] = CROP_CORNERS[corner];

  function startDrag({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): void {
    dragStart.current = { box, pageX, pageY };
  }

  function continueDrag({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): void {
    const start = dragStart.current;
    onChange(
      moveCropCorner(
        start.box,
        corner,
        (pageX - start.pageX) / displaySize.width,
        (pageY - start.pageY) / displaySize.height,
      ),
    );
  }

  function stepCorner({ nativeEvent }: AccessibilityActionEvent): void {
    const step =
      nativeEvent.actionName === 'increment'
        ? ACCESSIBILITY_STEP
        : -ACCESSIBILITY_STEP;
    onChange(
      moveCropCorner(
        box,
        corner,
        xEdge === 'left' ? -step : step,
        yEdge === 'top' ? -step : step,
      ),
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t(`label.corner.${corner}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(
        (box.right - box.left) * (box.bottom - box.top) * 100,
      )}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={stepCorner}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      style={[
        styles.target,
        {
          left: box[xEdge] * displaySize.width,
          top: box[yEdge] * displaySize.height,
        },
      ]}
    >
      <View style={styles.knob} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: DARK_SURFACE.fill,
    backgroundColor: DARK_SURFACE.actionColor,
  },
});
