import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, RADIUS, SPACING } from '../constants/layout';
import { usePalette } from '../context/PaletteContext';
import { useSheetRegistration } from '../context/SheetContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

// The library's own backdrop and background are announced in English; the close button replaces them.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: usePalette().cardBackground },
      ]}
    />
  );
}

/** A bottom sheet that is presented for as long as it is mounted. */
export default function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  useSheetRegistration();
  useAnnouncement(title);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + SPACING.md}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      // Also called when the closing animation of an unmounted sheet ends, when another may be open.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          <Row isSpread>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  content: { gap: CARD_GAP, padding: SPACING.md },
});
