import { useEffect, type ReactElement } from 'react';
import { useObservable } from '../../../src/hooks/useObservable';
import { createProductServerClient } from '../../productServer/productServerClient';
import { PROVIDER_OUTAGE, type Faults } from '../../productServer/protocol';
import type { BrowserPhone } from '../phone/BrowserPhone';
import type { CameraState } from '../phone/phoneSettings';
import { Checkbox, Section, Select } from './controls';

const SEARCH_OUTAGE: Faults = {
  categorySearch: 'unavailable',
  nameSearch: 'unavailable',
};
const FAULT_SWITCHES = [
  { setting: 'isOffline', label: 'Offline' },
  { setting: 'isProviderDown', label: 'Provider 503' },
  { setting: 'isSearchDown', label: 'Search down' },
  { setting: 'isStorageFailing', label: 'Storage writes fail' },
] as const;
const CAMERA_OPTIONS: Record<CameraState, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  absent: 'Absent',
  prompt_grants: 'Not asked, will allow',
  prompt_denies: 'Not asked, will deny',
};

export function FaultSection({ phone }: { phone: BrowserPhone }): ReactElement {
  const settings = useObservable(phone.settings);
  const { clientId, isProviderDown, isSearchDown } = settings;

  useEffect(() => {
    void createProductServerClient(location.origin, clientId).setFaults({
      ...(isProviderDown && PROVIDER_OUTAGE),
      ...(isSearchDown && SEARCH_OUTAGE),
    });
  }, [clientId, isProviderDown, isSearchDown]);

  return (
    <Section title="Faults">
      <div className="grid">
        {FAULT_SWITCHES.map(({ setting, label }) => (
          <Checkbox
            key={setting}
            label={label}
            value={settings[setting]}
            onChange={isOn => phone.updateSettings({ [setting]: isOn })}
          />
        ))}
      </div>
      <Select
        label="Camera"
        options={CAMERA_OPTIONS}
        value={settings.cameraState}
        onChange={cameraState => phone.setCameraState(cameraState)}
      />
    </Section>
  );
}
