import type { ReactElement } from 'react';
import { useObservable } from '../../../src/hooks/useObservable';
import type { BrowserPhone } from '../phone/BrowserPhone';
import type { PhoneSettings } from '../phone/phoneSettings';
import { Section, Select } from './controls';

const LANGUAGE_OPTIONS: Record<string, string> = {
  '': 'As the browser',
  'en-US': 'English (US)',
  'en-GB': 'English (UK)',
  'es-ES': 'Español (España)',
  'es-MX': 'Español (México)',
};
const LABEL_OPTIONS: Record<PhoneSettings['sampleLabel'], string> = {
  food: 'Food with allergens',
  cosmetic: 'Shampoo',
  blank: 'No text',
};

interface PhoneSectionProps {
  phone: BrowserPhone;
  onRestart(): void;
}

export function PhoneSection({
  phone,
  onRestart,
}: PhoneSectionProps): ReactElement {
  const settings = useObservable(phone.settings);

  return (
    <Section title="Phone">
      <Select
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={settings.languageTag ?? ''}
        onChange={tag => phone.updateSettings({ languageTag: tag || null })}
      />
      <Select
        label="Label photo"
        options={LABEL_OPTIONS}
        value={settings.sampleLabel}
        onChange={sampleLabel => phone.showSampleLabel(sampleLabel)}
      />
      <div className="grid">
        <button onClick={onRestart}>Restart app</button>
        <button onClick={() => phone.eraseData().then(onRestart)}>
          Reset phone
        </button>
      </div>
    </Section>
  );
}
