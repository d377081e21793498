import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { prepareAnalysis } from '../analysis/prepareAnalysis';
import { type AppServices, createAppServices } from '../services/app.service';
import type { AppDependencies } from '../types/device.type';

// Later than the first frame, and earlier than the camera's first read.
const TERM_INDEX_DELAY_MS = 300;

const ServicesContext = createContext<AppServices | null>(null);

interface Props extends PropsWithChildren {
  dependencies: AppDependencies;
  /** Rendered while the stored state is read. */
  fallback: ReactNode;
  onWriteFailure(): void;
}

export function ServicesProvider({
  dependencies,
  fallback,
  onWriteFailure,
  children,
}: Props): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    createAppServices(dependencies, onWriteFailure).then(
      setServices,
      showBoundary,
    );
  }, [dependencies, onWriteFailure, showBoundary]);

  useEffect(() => {
    if (!services) return;
    const stopServices = services.start();
    const timer = setTimeout(prepareAnalysis, TERM_INDEX_DELAY_MS);
    return () => {
      stopServices();
      clearTimeout(timer);
    };
  }, [services]);

  return services ? (
    <ServicesContext value={services}>{children}</ServicesContext>
  ) : (
    fallback
  );
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services)
    throw new Error('useServices was called outside ServicesProvider');
  return services;
}
