import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import StatusView from '../components/StatusView';

/** Replaces the app after a rendering error or a failed read of its stored state. */
export default function Recovery({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <StatusView
        icon="build"
        tone="caution"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button
          icon="refresh"
          label={t('recovery.restart')}
          onPress={resetErrorBoundary}
        />
      </StatusView>
    </Screen>
  );
}
