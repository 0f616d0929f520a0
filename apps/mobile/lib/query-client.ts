import { QueryClient } from '@tanstack/react-query';

/**
 * Creates the client for server calls. A call is attempted once, also while offline, so that the
 * screen can say why it failed and offer a retry instead of waiting.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // A mutation's variables can hold a photo or a recording, so none is kept after its screen.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
