import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen once its record is deleted, on this phone or on another. */
export function useCloseWhenMissing(isMissing: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isMissing) navigation.goBack();
    }, [isMissing, navigation]),
  );
}
