import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useIsSheetOpen } from '../context/SheetContext';
import { useObservable } from './useObservable';

/** Whether the screen is focused, no sheet covers it and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useObservable(useServices().device.isForeground);
  const isSheetOpen = useIsSheetOpen();
  return useIsFocused() && !isSheetOpen && isForeground;
}
