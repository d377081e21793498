import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Barcode } from '../../types/lookup.type';
import AppText from '../AppText';
import Button from '../Button';
import SearchField from '../SearchField';
import SearchResults from './SearchResults';

interface Props {
  onBarcode(barcode: Barcode): void;
}

/** Searches on submit only: the provider forbids a request for each keystroke. */
export default function NameSearch({ onBarcode }: Props): ReactNode {
  const { t } = useTranslation();
  const { search } = useServices();
  const [text, setText] = useState('');
  const [submittedQuery, setSubmittedQuery] = useState('');
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['nameSearch', submittedQuery],
    queryFn: ({ signal }) => search.searchByName(submittedQuery, signal),
    enabled: submittedQuery !== '',
  });
  const query = text.trim();

  function submitQuery(): void {
    if (query === '') return;
    Keyboard.dismiss();
    if (query === submittedQuery) void refetch();
    else setSubmittedQuery(query);
  }

  return (
    <>
      <SearchField
        autoFocus
        label={t('search.field')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitQuery}
      />
      <Button
        label={t('search.submit')}
        onPress={submitQuery}
        isDisabled={query === ''}
        isBusy={isFetching}
      />
      {result ? (
        <SearchResults result={result} onBarcode={onBarcode} />
      ) : (
        <AppText isSecondary isCentered>
          {t('search.hint')}
        </AppText>
      )}
    </>
  );
}
