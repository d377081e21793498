import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import {
  buildHistoryRows,
  type HistoryFilter,
  type HistoryRow,
} from '../../helpers/historyRows.helper';
import { useFocusedObservable } from '../../hooks/useFocusedObservable';
import { useHistorySearch } from '../../hooks/useHistorySearch';
import type { RootNavigation } from '../../types/navigation.type';
import Button from '../Button';
import CardList from '../CardList';
import Spinner from '../Spinner';
import StatusView from '../StatusView';
import DayHeading from './DayHeading';
import HistoryEntryRow from './HistoryEntryRow';
import LockedRow from './LockedRow';
import PendingScanRow from './PendingScanRow';

interface Props {
  query: string;
  filter: HistoryFilter;
}

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  switch (item.type) {
    case 'pending':
      return <PendingScanRow scan={item.scan} />;
    case 'day':
      return <DayHeading date={item.date} />;
    case 'entry':
      return <HistoryEntryRow entry={item.entry} />;
  }
}

export default function HistoryList({ query, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const pendingScans = useFocusedObservable(useServices().pendingScans.scans);
  const { entries, isHistoryEmpty, isLoading, hasHiddenEntries, showNextPage } =
    useHistorySearch(query, filter);
  const isFiltered = query !== '' || filter !== 'all';
  const rows = useMemo(
    () => buildHistoryRows(isFiltered ? [] : pendingScans, entries),
    [isFiltered, pendingScans, entries],
  );

  const emptyState = isHistoryEmpty ? (
    <StatusView
      icon="time"
      title={t('history.empty')}
      message={t('history.emptyMessage')}
    >
      <Button
        label={t('history.scanProduct')}
        onPress={() => navigation.navigate('Tabs', { screen: 'ScanTab' })}
      />
    </StatusView>
  ) : (
    <StatusView
      icon="search"
      tone="neutral"
      title={t('history.noMatches')}
      message={t('history.noMatchesMessage')}
    />
  );

  return (
    <CardList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      onEndReached={showNextPage}
      ListEmptyComponent={isLoading ? <Spinner /> : emptyState}
      ListFooterComponent={hasHiddenEntries ? <LockedRow /> : null}
    />
  );
}
