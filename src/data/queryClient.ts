import { QueryClient } from '@tanstack/react-query';

// The files are local, so being offline is no reason to wait. The saving code does its own retrying.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, structuralSharing: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
