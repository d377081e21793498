import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/layout';
import { usePaywall } from '../../context/PaywallContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import AppText from '../AppText';
import Logo from '../Logo';
import Row from '../Row';
import Tag from '../Tag';
import Touchable from '../Touchable';

export default function ScanHeader(): ReactNode {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const count = useObservable(useServices().quota.remainingScanCount);

  return (
    <Row isSpread isWrapping gap={0}>
      <Row gap={SPACING.xs} style={styles.brand}>
        <Logo size={30} />
        <AppText variant="title" role="heading">
          {t('common.appName')}
        </AppText>
      </Row>
      {count === Infinity ? (
        <Tag tone="success" icon="star" label={t('subscription.premium')} />
      ) : (
        <Touchable
          label={t('scan.remaining', { count })}
          onPress={() => openPaywall(count === 0 ? { feature: 'scans' } : {})}
        >
          <Tag
            tone={count === 0 ? 'caution' : 'success'}
            label={t('scan.remaining', { count })}
          />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  brand: { minHeight: MIN_TARGET_SIZE },
});
