import { useRef, useState, type ReactElement } from 'react';
import type { BrowserPhone } from '../phone/BrowserPhone';
import { BillingSection } from './BillingSection';
import { FaultSection } from './FaultSection';
import { OutputSection } from './OutputSection';
import { PhoneSection } from './PhoneSection';
import { ScanSection } from './ScanSection';

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const codeAfterRestartRef = useRef<string>(null);
  const [phone, setPhone] = useState<BrowserPhone>();

  function connectPhone(): void {
    const loadedPhone = frameRef.current?.contentWindow?.phone;
    setPhone(loadedPhone);
    if (codeAfterRestartRef.current) {
      loadedPhone?.scanner.scanBarcode(codeAfterRestartRef.current);
      codeAfterRestartRef.current = null;
    }
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  function scanBarcode(code: string): void {
    if (phone?.scanner.isCameraPaused()) {
      // Another screen covers Scan, which is the screen that the app opens on.
      codeAfterRestartRef.current = code;
      restartApp();
    } else {
      phone?.scanner.scanBarcode(code);
    }
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Phone"
        src="/app.html"
        onLoad={connectPhone}
      />
      <div className="panel">
        <h1>Labelight preview</h1>
        {phone ? (
          <>
            <ScanSection phone={phone} onScan={scanBarcode} />
            <div className="column">
              <OutputSection phone={phone} />
              <FaultSection phone={phone} />
              <PhoneSection phone={phone} onRestart={restartApp} />
              <BillingSection phone={phone} />
            </div>
          </>
        ) : (
          <p role="status">Starting the app. The first start takes longer.</p>
        )}
      </div>
    </main>
  );
}
