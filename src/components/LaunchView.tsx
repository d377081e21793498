import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import Logo from './Logo';

/** Continues the native launch screen while the stored state is read. */
export default function LaunchView(): ReactNode {
  return (
    <View
      style={[styles.page, { backgroundColor: usePalette().pageBackground }]}
    >
      <Logo size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
