import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../constants/colors';

const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
