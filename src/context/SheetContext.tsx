import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useReducer,
} from 'react';
import { StyleSheet, View } from 'react-native';

const IsSheetOpenContext = createContext(false);
const ChangeSheetCountContext = createContext<(delta: 1 | -1) => void>(() => {
  throw new Error('Sheet was rendered outside SheetProvider');
});

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, delta: 1 | -1) => count + delta,
    0,
  );
  const isSheetOpen = sheetCount > 0;

  return (
    <ChangeSheetCountContext value={changeSheetCount}>
      <IsSheetOpenContext value={isSheetOpen}>
        <BottomSheetModalProvider>
          <View
            aria-hidden={isSheetOpen}
            // A change between flattened and not would remount every native view below.
            collapsable={false}
            style={styles.screens}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </IsSheetOpenContext>
    </ChangeSheetCountContext>
  );
}

export function useIsSheetOpen(): boolean {
  return useContext(IsSheetOpenContext);
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration(): void {
  const changeSheetCount = useContext(ChangeSheetCountContext);
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
