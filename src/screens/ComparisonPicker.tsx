import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AlternativeList from '../components/AlternativeList';
import ChipGroup from '../components/ChipGroup';
import HistoryChoices from '../components/Comparison/HistoryChoices';
import BarcodeInput from '../components/Scan/BarcodeInput';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { showToast } from '../helpers/toast.helper';
import { useAlternatives } from '../hooks/useAlternatives';
import { useStartScan } from '../hooks/useStartScan';
import type { Barcode } from '../types/lookup.type';
import type { ProductRequest, RootScreenProps } from '../types/navigation.type';

const SOURCES = ['camera', 'history', 'alternatives', 'manual'] as const;

export default function ComparisonPicker({
  navigation,
  route,
}: RootScreenProps<'ComparisonPicker'>): ReactNode {
  const { t } = useTranslation();
  const { first } = route.params;
  const alternatives = useAlternatives(first);
  const [source, setSource] = useState<(typeof SOURCES)[number]>('camera');
  const openComparison = (second: ProductRequest) =>
    navigation.navigate('Comparison', { first, second });
  const startScan = useStartScan(openComparison);

  function scanSecondProduct(barcode: Barcode): void {
    if (barcode.code === first.barcode) showToast(t('comparison.sameProduct'));
    else startScan(barcode);
  }

  const options = SOURCES.filter(
    value => value !== 'alternatives' || alternatives.length > 0,
  ).map(value => ({
    value,
    label: t(`comparison.source.${value}`),
  }));
  const header = (
    <>
      <ScreenHeader
        title={t('comparison.pickerTitle')}
        onBack={navigation.goBack}
      />
      <ChipGroup
        label={t('scan.modes')}
        options={options}
        selectedValue={source}
        onSelect={setSource}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={source !== 'history'}>
      {source === 'history' && (
        <HistoryChoices
          excludedCode={first.barcode}
          onChoose={openComparison}
        />
      )}
      {source === 'alternatives' && (
        <AlternativeList
          alternatives={alternatives}
          onChoose={openComparison}
        />
      )}
      {(source === 'camera' || source === 'manual') && (
        <BarcodeInput mode={source} onBarcode={scanSecondProduct} />
      )}
    </Screen>
  );
}
