import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import Meter from '../../components/Meter';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { BRAND_COLOR } from '../../constants/colors';
import { CARD_GAP, MIN_TARGET_SIZE, SPACING } from '../../constants/layout';

export interface OnboardingProgress {
  pageNumber: number;
  pageCount: number;
  goBack(): void;
  goForward(): void;
}

interface Props extends PropsWithChildren {
  progress: OnboardingProgress;
  title: string;
  subtitle: string;
  footer: ReactNode;
}

export default function OnboardingPage({
  progress,
  title,
  subtitle,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { pageNumber, pageCount, goBack } = progress;
  const header = (
    <Row>
      {pageNumber > 1 ? (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={goBack}
        />
      ) : (
        <Logo size={MIN_TARGET_SIZE} />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { pageNumber, pageCount })}
        style={styles.progress}
      >
        <Meter fraction={pageNumber / pageCount} color={BRAND_COLOR} />
      </View>
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.introduction}>
        <AppText variant="display" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText isSecondary>{subtitle}</AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
  introduction: { gap: SPACING.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: CARD_GAP },
});
