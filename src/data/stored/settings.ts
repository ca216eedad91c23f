import * as v from 'valibot';
import { COLOR_MODES, THEME_NAMES } from '../../theme/palette';
import { GROUPINGS } from '../../todotxt/views/sections';
import { SORT_DIRECTIONS, SORT_KEYS } from '../../todotxt/views/sorting';
import { storedState } from './storedState';

/** One-time offers. */
const OFFERS = ['reminderBanner', 'reminderPrompt'] as const;

export const ARRANGEMENT_ENTRIES = {
  sortKey: v.fallback(v.picklist(SORT_KEYS), 'priority'),
  sortDir: v.fallback(v.picklist(SORT_DIRECTIONS), 'asc'),
  groupBy: v.fallback(v.picklist(GROUPINGS), 'none'),
};

const SETTINGS = v.object({
  ...ARRANGEMENT_ENTRIES,
  theme: v.fallback(v.picklist(THEME_NAMES), 'cobalt'),
  colorMode: v.fallback(v.picklist(COLOR_MODES), 'system'),
  autoArchive: v.fallback(v.boolean(), false),
  addCreationDate: v.fallback(v.boolean(), true),
  /** Null when only tasks with a time remind. */
  defaultReminder: v.fallback(v.nullable(v.pipe(v.string(), v.isoTime())), '09:00'),
  badgeSource: v.fallback(v.picklist(['today', 'overdue', 'off']), 'today'),
  dismissed: v.fallback(v.array(v.picklist(OFFERS)), []),
});

export type Settings = v.InferOutput<typeof SETTINGS>;

function settingsFromFormat1(stored: unknown) {
  const { dismissed } = Object(stored) as { dismissed?: unknown };
  const had = (name: string) => Array.isArray(dismissed) && dismissed.includes(name);
  return {
    ...Object(stored),
    dismissed: OFFERS.filter((offer) =>
      had(offer === 'reminderBanner' ? 'reminder offer' : 'reminder question'),
    ),
  };
}

export const useSettings = storedState('settings', SETTINGS, settingsFromFormat1);

export const changeSettings = (change: Partial<Settings>) => void useSettings.setState(change);

export const dismiss = (...offers: Settings['dismissed']) =>
  changeSettings({ dismissed: [...new Set([...useSettings.getState().dismissed, ...offers])] });
