import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../components/ChipGroup';
import BarcodeInput, { type InputMode } from '../components/Scan/BarcodeInput';
import NameSearch from '../components/Scan/NameSearch';
import ScanHeader from '../components/Scan/ScanHeader';
import Screen from '../components/Screen';
import { useStartScan } from '../hooks/useStartScan';
import type { RootNavigation } from '../types/navigation.type';

export default function Scan(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [mode, setMode] = useState<InputMode | 'search'>('camera');
  const startScan = useStartScan(scan => navigation.navigate('Product', scan));

  const header = (
    <>
      <ScanHeader />
      <ChipGroup
        label={t('scan.modes')}
        selectedValue={mode}
        onSelect={setMode}
        options={[
          {
            value: 'camera',
            icon: 'barcode-outline',
            label: t('scan.mode.camera'),
          },
          {
            value: 'manual',
            icon: 'keypad-outline',
            label: t('scan.mode.manual'),
          },
          { value: 'search', icon: 'search', label: t('scan.mode.search') },
        ]}
      />
    </>
  );

  return (
    <Screen header={header}>
      {mode === 'search' ? (
        <NameSearch onBarcode={startScan} />
      ) : (
        <BarcodeInput mode={mode} onBarcode={startScan} />
      )}
    </Screen>
  );
}
