import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import LaunchView from './src/components/LaunchView';
import ToastHost from './src/components/ToastHost';
import { createI18n } from './src/config/i18n';
import { createQueryClient } from './src/config/queryClient';
import { PaletteProvider } from './src/context/PaletteContext';
import { PaywallProvider } from './src/context/PaywallContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { SheetProvider } from './src/context/SheetContext';
import { showToast } from './src/helpers/toast.helper';
import RootNavigator from './src/navigation/RootNavigator';
import Recovery from './src/screens/Recovery';
import type { AppDependencies } from './src/types/device.type';

interface Props {
  dependencies: AppDependencies;
}

export default function App({ dependencies }: Props): ReactNode {
  const { locale } = dependencies;
  const [i18n] = useState(() => createI18n(locale.getValue().language));
  const [queryClient] = useState(createQueryClient);
  const reportWriteFailure = useCallback(
    () => showToast(i18n.t('common.saveFailed')),
    [i18n],
  );

  useEffect(
    () =>
      locale.subscribe(() => i18n.changeLanguage(locale.getValue().language)),
    [i18n, locale],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PaletteProvider>
            <ErrorBoundary FallbackComponent={Recovery}>
              <ServicesProvider
                dependencies={dependencies}
                fallback={<LaunchView />}
                onWriteFailure={reportWriteFailure}
              >
                <QueryClientProvider client={queryClient}>
                  <PaywallProvider>
                    <SheetProvider>
                      <RootNavigator />
                    </SheetProvider>
                  </PaywallProvider>
                </QueryClientProvider>
              </ServicesProvider>
            </ErrorBoundary>
            <ToastHost />
          </PaletteProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
