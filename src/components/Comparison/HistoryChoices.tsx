import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useHistorySearch } from '../../hooks/useHistorySearch';
import type { ProductRequest } from '../../types/navigation.type';
import CardList from '../CardList';
import ProductRow from '../ProductRow';
import SearchField from '../SearchField';
import Spinner from '../Spinner';
import StatusView from '../StatusView';

interface Props {
  excludedCode: string;
  onChoose(request: ProductRequest): void;
}

export default function HistoryChoices({
  excludedCode,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { entries, isLoading, showNextPage } = useHistorySearch(query, 'food');
  const emptyState = (
    <StatusView
      icon="time"
      tone="neutral"
      title={t('comparison.noHistory')}
      message={t('comparison.scanInstead')}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('history.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <CardList
        data={entries.filter(entry => entry.barcode !== excludedCode)}
        keyExtractor={entry => entry.barcode}
        onEndReached={showNextPage}
        renderItem={({ item }) => (
          <ProductRow
            barcode={item.barcode}
            summary={item.product}
            onPress={() => onChoose({ barcode: { code: item.barcode } })}
          />
        )}
        ListEmptyComponent={isLoading ? <Spinner /> : emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
