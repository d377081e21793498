import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { parseBarcodeRead } from '../../../src/helpers/barcode.helper';
import { foldText } from '../../../src/helpers/text.helper';
import { useObservable } from '../../../src/hooks/useObservable';
import { createBarcodeRead } from '../../fakes/barcodeRead';
import { createProductServerClient } from '../../productServer/productServerClient';
import type { BrowserPhone } from '../phone/BrowserPhone';
import { Section } from './controls';

const productServer = createProductServerClient(location.origin);

interface ScanSectionProps {
  phone: BrowserPhone;
  onScan(code: string): void;
}

export function ScanSection({ phone, onScan }: ScanSectionProps): ReactElement {
  const [query, setQuery] = useState('');
  const pendingCode = useObservable(phone.scanner.pendingCode);
  const { data: samples, isError } = useQuery({
    queryKey: ['samples'],
    queryFn: productServer.listSamples,
  });

  const typedCode = query.replace(/\s/g, '');
  const isTypedCodeValid =
    parseBarcodeRead(createBarcodeRead(typedCode)) !== null;
  const matchingSamples = samples?.filter(
    ({ name, description, kind, barcode }) =>
      foldText([name, description, kind, barcode].join(' ')).includes(
        foldText(query.trim()),
      ),
  );

  return (
    <Section title="Scan a product">
      <form
        className="row"
        onSubmit={event => {
          event.preventDefault();
          onScan(typedCode);
        }}
      >
        <input
          type="search"
          aria-label="Filter, or type a barcode"
          placeholder="Filter, or type a barcode"
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
        <button disabled={!isTypedCodeValid}>Scan code</button>
      </form>
      <p role="status" className={pendingCode ? 'notice' : 'hint'}>
        {pendingCode
          ? `Waiting for the Scan screen to read ${pendingCode}.`
          : 'Click a product to show its barcode to the camera.'}
      </p>
      {isError && <p className="notice">The product server does not answer.</p>}
      {matchingSamples?.length === 0 && (
        <p className="hint">
          No sample matches
          {!isTypedCodeValid && ', and this is not a valid barcode'}.
        </p>
      )}
      <ul className="samples">
        {matchingSamples?.map(sample => (
          <li key={sample.kind + sample.barcode}>
            <button
              title={sample.barcode}
              onClick={() => onScan(sample.barcode)}
            >
              <span className="thumbnail">
                {sample.thumbnailUrl && (
                  <img src={sample.thumbnailUrl} alt="" loading="lazy" />
                )}
              </span>
              <span>
                <strong>{sample.name ?? sample.barcode}</strong>
                <span className="hint">{sample.description}</span>
              </span>
            </button>
          </li>
        ))}
      </ul>
      <p className="hint">
        Data: Open Food Facts and Open Beauty Facts (ODbL).
      </p>
    </Section>
  );
}
