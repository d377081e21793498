import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isWeekLoaded, summarizeWeek } from '../analysis/summarizeWeek';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Spinner from '../components/Spinner';
import WeekReport from '../components/Summary/WeekReport';
import { useServices } from '../context/ServicesContext';
import { useHistory } from '../hooks/useHistory';
import { useObservable } from '../hooks/useObservable';
import type { HistoryRoutes } from '../types/navigation.type';

export default function Summary({
  navigation,
}: NativeStackScreenProps<HistoryRoutes, 'Summary'>): ReactNode {
  const { t } = useTranslation();
  const today = useObservable(useServices().calendar.today);
  const { entries, isLoading } = useHistory(history =>
    isWeekLoaded(history, today),
  );
  const summary = useMemo(
    () => summarizeWeek(entries, today),
    [entries, today],
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('summary.title')} onBack={navigation.goBack} />
      }
    >
      {isLoading ? <Spinner /> : <WeekReport summary={summary} />}
    </Screen>
  );
}
