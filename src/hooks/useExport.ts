import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { buildExportCsv } from '../helpers/csvExport.helper';
import { showToast } from '../helpers/toast.helper';
import { useLocale } from './useLocale';
import { useTier } from './useTier';

interface Export {
  isExporting: boolean;
  exportCsv(): void;
}

export function useExport(): Export {
  const { t } = useTranslation();
  const { history, collections, calendar, device } = useServices();
  const { formatTag } = useLocale();
  const { visibleHistoryLimit } = useTier();

  async function shareCsv(): Promise<void> {
    await Promise.all([history.loadAll(), collections.loadAll()]);
    const content = {
      entries: history.state.getValue().entries.slice(0, visibleHistoryLimit),
      collections: collections.collections.getValue() ?? [],
    };
    if (content.entries.length === 0 && content.collections.length === 0) {
      showToast(t('export.empty'));
      return;
    }
    const fileName = `labelight-${calendar.today.getValue()}.csv`;
    await device.share.shareCsvFile(
      fileName,
      buildExportCsv(t, formatTag, content),
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareCsv,
    onError: () => showToast(t('export.failed')),
  });
  return { isExporting: isPending, exportCsv: () => mutate() };
}
