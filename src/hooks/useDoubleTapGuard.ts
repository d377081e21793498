import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Returns true just after mount, when a tap may have been meant for the previous page. */
export function useDoubleTapGuard(): boolean {
  const [isGuardActive, setIsGuardActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsGuardActive(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isGuardActive;
}
