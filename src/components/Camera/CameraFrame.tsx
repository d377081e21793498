import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_SURFACE } from '../../constants/colors';
import { CARD_GAP, RADIUS, SPACING } from '../../constants/layout';
import type { CameraSession } from '../../hooks/useCameraSession';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface Props extends PropsWithChildren {
  session: CameraSession;
  hint: string;
}

/** Frames a camera view and adds the torch switch and a hint. */
export default function CameraFrame({
  session,
  hint,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isTorchOn } = session.viewProps;
  return (
    <View style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <Touchable
        role="switch"
        label={t('camera.torch')}
        aria-checked={isTorchOn}
        onPress={session.toggleTorch}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      >
        <Icon
          name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? DARK_SURFACE.fill : DARK_SURFACE.text}
          size={22}
        />
      </Touchable>
      <View style={styles.hint}>
        <AppText color={DARK_SURFACE.text} isCentered>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    justifyContent: 'space-between',
    padding: CARD_GAP,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: DARK_SURFACE.fill,
  },
  torch: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_SURFACE.tileFill,
  },
  torchOn: { backgroundColor: DARK_SURFACE.actionColor },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: CARD_GAP,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_SURFACE.tileFill,
  },
});
