import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/layout';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: ViewProps['style'];
}

/** The base of every control: a role, a label, a minimum target and a pressed state. */
export default function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.55 },
});
