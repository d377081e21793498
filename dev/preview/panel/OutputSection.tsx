import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useObservable } from '../../../src/hooks/useObservable';
import { fetchInboxMessages } from '../inboxClient';
import type { BrowserPhone } from '../phone/BrowserPhone';
import { Section } from './controls';

const INBOX_POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

export function OutputSection({
  phone,
}: {
  phone: BrowserPhone;
}): ReactElement {
  const pulseCount = useObservable(phone.haptics.pulseCounter);
  const sharedItem = useObservable(phone.sharedItems).at(-1);
  const { data: messages = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => fetchInboxMessages(location.origin),
    refetchInterval: INBOX_POLL_INTERVAL_MS,
  });
  const newestMessages = messages.slice(-VISIBLE_MESSAGE_COUNT).reverse();

  return (
    <Section title="Output">
      {messages.length === 0 && (
        <p className="hint">
          {import.meta.env.VITE_LOCAL_ONLY
            ? 'The server is not running. The terminal says why.'
            : 'Emailed sign-in codes appear here.'}
        </p>
      )}
      {newestMessages.map(({ recipient, signInCode }) => (
        <label key={recipient + signInCode} className="field">
          Code for {recipient}
          <output>{signInCode}</output>
        </label>
      ))}
      <label className="field">
        Haptic pulses
        <output>{pulseCount}</output>
      </label>
      {sharedItem && (
        <label>
          Shared {sharedItem.fileName ?? 'text'}
          <textarea readOnly rows={4} value={sharedItem.text} />
        </label>
      )}
    </Section>
  );
}
