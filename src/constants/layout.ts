export const SPACING = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = {
  thumbnail: 8,
  control: 12,
  card: 16,
  pill: 999,
} as const;

export const CARD_GAP = 12;
export const CARD_PADDING = 14;
export const CARD_SHADOW = '0 3px 6px rgba(0, 0, 0, 0.06)';
/** TalkBack presses at (0, 0), which Gesture Handler's Pressable treats as outside without a slop. */
export const SCREEN_READER_HIT_SLOP = 1;
export const MIN_TARGET_SIZE = 48;
export const TAB_BAR_HEIGHT = 65;
