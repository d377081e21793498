import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';

// The panel's requests go to this machine, so they need no internet connection.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' } },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
