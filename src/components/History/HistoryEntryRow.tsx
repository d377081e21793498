import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../hooks/useLocale';
import { useUndoableDeletion } from '../../hooks/useUndoableDeletion';
import type { RootNavigation } from '../../types/navigation.type';
import type { HistoryEntry } from '../../types/userData.type';
import ProductRow from '../ProductRow';
import SwipeToDelete from '../SwipeToDelete';

interface Props {
  entry: HistoryEntry;
}

function HistoryEntryRow({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { history } = useServices();
  const { formatTime } = useLocale();
  const deleteWithUndo = useUndoableDeletion();

  function deleteEntry(): Promise<boolean> {
    return deleteWithUndo({
      message: t('history.deleted'),
      deleteRecord: () => history.deleteEntry(entry.barcode),
      restoreRecord: () => history.saveEntry(entry),
    });
  }

  return (
    <SwipeToDelete onDelete={deleteEntry}>
      <ProductRow
        barcode={entry.barcode}
        summary={entry.product}
        timeText={formatTime(entry.scannedAt)}
        onPress={() =>
          navigation.navigate('Product', { barcode: { code: entry.barcode } })
        }
        onDelete={deleteEntry}
      />
    </SwipeToDelete>
  );
}

export default memo(HistoryEntryRow);
