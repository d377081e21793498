import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { DARK_SURFACE } from '../constants/colors';
import {
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../constants/layout';
import type { ToastContent } from '../helpers/toast.helper';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

function Notice({ message, onUndo }: ToastContent): ReactNode {
  const { t } = useTranslation();

  function undoAction(): void {
    Toast.hide();
    onUndo?.();
  }

  return (
    <Row role="status" style={styles.notice}>
      <AppText color={DARK_SURFACE.text} style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          label={t('common.undo')}
          onPress={undoAction}
          // The library's pan responder would take over a press that moves by two points.
          cancelable={false}
        >
          <AppText variant="label" color={DARK_SURFACE.actionColor}>
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still reach it.
  notice: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <Notice {...props} />,
};

export default function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      // A swipeable toast that is touched as its timer ends never hides.
      swipeable={false}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + SPACING.sm}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: DARK_SURFACE.tileFill,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
