import { QueryClient } from '@tanstack/react-query';

// The files are local, so being offline is no reason to wait. The saving code does its own retrying.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, structuralSharing: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Begins the key of every read that a change in the folder can outdate. */
export const FOLDER_READS = 'folder';

export const DONE_KEY = [FOLDER_READS, 'done'];
export const TODO_KEY = [FOLDER_READS, 'todo'];

export const readAgain = () =>
  queryClient.invalidateQueries({ queryKey: [FOLDER_READS] }, { cancelRefetch: false });
