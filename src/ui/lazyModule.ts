import { useEffect } from 'react';
import { create } from 'zustand';

const RETRY_MS = 3000;

/**
 * Code that the first rows do not need. In a browser it is a download of its own. Suspense is not used,
 * because React holds back whatever follows a fallback for 300 ms.
 */
export function lazyModule<Module>(load: () => Promise<Module>) {
  const useLoaded = create<{ module: Module | null }>(() => ({ module: null }));
  let begun = false;

  function attempt() {
    load().then(
      (module) => useLoaded.setState({ module }),
      () => setTimeout(attempt, RETRY_MS),
    );
  }

  function preload() {
    if (!begun) attempt();
    begun = true;
  }

  /** Null until it has loaded. */
  function useModule(wanted = true): Module | null {
    useEffect(() => {
      if (wanted) preload();
    }, [wanted]);
    return useLoaded((state) => state.module);
  }

  return [useModule, preload] as const;
}
