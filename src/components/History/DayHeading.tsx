import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../hooks/useLocale';
import { useObservable } from '../../hooks/useObservable';
import AppText from '../AppText';

interface Props {
  /** YYYY-MM-DD. */
  date: string;
}

export default function DayHeading({ date }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate } = useLocale();
  const today = useObservable(useServices().calendar.today);

  function getTitle(): string {
    const daysAgo = differenceInCalendarDays(parseISO(today), parseISO(date));
    if (daysAgo === 0) return t('history.today');
    return daysAgo === 1 ? t('history.yesterday') : formatDate(parseISO(date));
  }

  return (
    <AppText variant="label" role="heading" color={palette.actionColor}>
      {getTitle()}
    </AppText>
  );
}
