import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup, { type ChipOption } from '../components/ChipGroup';
import HistoryList from '../components/History/HistoryList';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SearchField from '../components/SearchField';
import { COSMETIC_ICON, LIGHT_STYLES } from '../constants/verdictStyles';
import { usePalette } from '../context/PaletteContext';
import {
  HISTORY_FILTERS,
  type HistoryFilter,
} from '../helpers/historyRows.helper';
import type { HistoryRoutes } from '../types/navigation.type';

export default function History({
  navigation,
}: NativeStackScreenProps<HistoryRoutes, 'History'>): ReactNode {
  const { t } = useTranslation();
  const { quality } = usePalette();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>('all');

  function getFilterOption(value: HistoryFilter): ChipOption<HistoryFilter> {
    if (value === 'all') return { value, label: t('history.all') };
    const label = t(`light.${value}`);
    if (value === 'cosmetic')
      return { value, label, icon: COSMETIC_ICON, iconColor: quality.grey };
    return {
      value,
      label,
      icon: LIGHT_STYLES[value].icon,
      iconColor: quality[value],
    };
  }

  const header = (
    <>
      <ScreenHeader
        title={t('history.title')}
        action={
          <IconButton
            icon="stats-chart"
            label={t('summary.title')}
            onPress={() => navigation.navigate('Summary')}
          />
        }
      />
      <SearchField
        label={t('history.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ChipGroup
        label={t('history.filters')}
        options={HISTORY_FILTERS.map(getFilterOption)}
        selectedValue={filter}
        onSelect={setFilter}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <HistoryList query={query} filter={filter} />
    </Screen>
  );
}
