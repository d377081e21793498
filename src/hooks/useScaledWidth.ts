import { useWindowDimensions } from 'react-native';

/** Scales `width` with the user's text size, so that columns wrap before their words do. */
export function useScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}
