import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { LoggedError } from '../../lib/errorLog';
import { storedState } from './storedState';

const MOST_KEPT = 100;

const ENTRY = v.object({
  time: v.number(),
  during: v.string(),
  kind: v.string(),
  frames: v.array(v.string()),
});

export const useErrorLog = storedState('errors', v.object({ entries: v.fallback(v.array(ENTRY), []) }));

const REPEAT_WITHIN_MS = 10 * 60 * 1000;

/** An error that recurs at every poll is noted once in a while. */
export function keepLoggedError(entry: LoggedError): void {
  const { entries } = useErrorLog.getState();
  const isRepeat = entries.some(
    ({ during, kind, time }) =>
      during === entry.during && kind === entry.kind && entry.time - time < REPEAT_WITHIN_MS,
  );
  if (!isRepeat) useErrorLog.setState({ entries: [...entries, entry].slice(-MOST_KEPT) });
}

export function errorLogText(): string {
  const lines = useErrorLog
    .getState()
    .entries.map(
      ({ time, during, kind, frames }) =>
        `${new Date(time).toISOString()} ${during}: ${kind} ${frames.join(' ')}`,
    );
  return [`Plaindue ${Constants.expoConfig?.version} on ${Platform.OS}`, ...lines, ''].join('\n');
}
