import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useObservable(useServices().device.isForeground);
  return useIsFocused() && isForeground;
}
