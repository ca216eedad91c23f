/** Joins the lists to this device. Nothing here touches storage until start-up asks. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/query-core';
import { folders } from '../device/folders';
import { privateStore } from '../device/privateStore';
import { realTiming } from '../lib/timing';
import { Dispatcher } from '../lists/dispatch';
import { type ListsDeps, OpenLists } from '../lists/openLists';
import { useSettings } from './stored/settings';

// The files are local, so being offline is no reason to wait. The saving code does its own retrying.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, structuralSharing: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const listsDeps: ListsDeps = {
  store: privateStore,
  keyValues: AsyncStorage,
  timing: realTiming,
  queryClient,
  folders,
};

export const openLists = new OpenLists(listsDeps);

export const dispatcher = new Dispatcher({
  lists: openLists,
  timing: realTiming,
  autoArchive: () => useSettings.getState().autoArchive,
});
