import { QueryClient } from '@tanstack/react-query';

/** Services own caching, retries and offline behaviour; queries only track their calls. */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnWindowFocus: false },
      mutations: options,
    },
  });
}
