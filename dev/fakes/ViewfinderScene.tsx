import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Widths of alternating bars and spaces. */
const BAR_WIDTHS = Array.from(
  '11132113211122222121411231111111123111141312121331121411111',
  Number,
);
const SHELF_COLORS = [
  ['#2f3a30', '#3d3729', '#2a3338', '#3b2e2a'],
  ['#3a3128', '#2c3630', '#37382b', '#2b3239'],
  ['#2b3437', '#3c302b', '#2f392e', '#3b3629'],
  ['#39352a', '#2d3731', '#382d2b', '#2c3438'],
];

/** A dim shop shelf behind a carton with a barcode. */
export function ViewfinderScene({
  isTorchOn,
}: {
  isTorchOn: boolean;
}): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <View style={[StyleSheet.absoluteFill, styles.shelves]}>
        {SHELF_COLORS.map((colors, shelfIndex) => (
          <View key={shelfIndex} style={styles.shelf}>
            {colors.map(backgroundColor => (
              <View
                key={backgroundColor}
                style={[styles.shelfItem, { backgroundColor }]}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.carton}>
        <View style={styles.paragraph}>
          <View style={[styles.textLine, styles.headingLine]} />
          <View style={styles.textLine} />
          <View style={[styles.textLine, styles.shortLine]} />
        </View>
        <View style={styles.barcode}>
          {BAR_WIDTHS.map((flex, index) => (
            <View
              key={index}
              style={[{ flex }, index % 2 === 0 && styles.bar]}
            />
          ))}
        </View>
        <View style={styles.paragraph}>
          <View style={styles.textLine} />
          <View style={styles.textLine} />
          <View style={[styles.textLine, styles.shortLine]} />
        </View>
      </View>
      {!isTorchOn && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#161a17',
  },
  shelves: { filter: 'blur(10px)' },
  shelf: {
    flex: 1,
    flexDirection: 'row',
    gap: 14,
    paddingTop: 48,
    borderBottomWidth: 14,
    borderBottomColor: '#3a3f3a',
  },
  shelfItem: { flex: 1, borderRadius: 10 },
  carton: {
    width: 236,
    height: 350,
    justifyContent: 'space-between',
    padding: 22,
    borderRadius: 14,
    backgroundColor: '#7d6a4c',
    boxShadow: '0 18px 40px rgba(0, 0, 0, 0.55)',
    transform: [{ rotate: '-3deg' }],
  },
  paragraph: { height: 44, justifyContent: 'space-between' },
  textLine: { height: 6, borderRadius: 3, backgroundColor: '#66553b' },
  headingLine: { width: '45%', height: 11 },
  shortLine: { width: '70%' },
  barcode: {
    height: 104,
    flexDirection: 'row',
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: 6,
    backgroundColor: '#f3efe4',
  },
  bar: { backgroundColor: '#1c1b18' },
  scrim: { backgroundColor: 'rgba(8, 12, 9, 0.3)' },
});
