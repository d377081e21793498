import { useMemo } from 'react';
import type { EvaluationOptions } from '../analysis/evaluateProduct';
import { useLocale } from './useLocale';
import { useTier } from './useTier';

export function useEvaluationOptions(): EvaluationOptions {
  const { hasPersonalAlerts } = useTier();
  const { language } = useLocale();
  return useMemo(
    () => ({ hasPersonalAlerts, language }),
    [hasPersonalAlerts, language],
  );
}
