import { toggled } from '../lib/collections';
import { COLOR_MODES, type ColorMode, THEME_NAMES, type ThemeName } from '../theme/palette';
import type { Clock } from '../todotxt/dates/days';
import { readClock } from '../todotxt/dates/spelling';
import { sameName } from '../todotxt/views/matching';
import { GROUPINGS, type Grouping } from '../todotxt/views/sections';
import { SORT_DIRECTIONS, SORT_KEYS, type SortOrder } from '../todotxt/views/sorting';
import { isFlag, isListOf, isOneOf, isShaped, isText, storedState } from './storedState';

const BADGE_SOURCES = ['today', 'overdue', 'off'] as const;

export type TabId = 'tasks' | 'today';

export interface Settings extends SortOrder {
  theme: ThemeName;
  colorMode: ColorMode;
  autoArchive: boolean;
  addCreationDate: boolean;
  defaultReminder: Clock;
  badgeSource: (typeof BADGE_SOURCES)[number];
  groupBy: Grouping;
  /** Each list has its own, so that one left on in Tasks never hides part of Today. */
  activeFilters: Record<TabId, string[]>;
  /** The sections that are not folded the way they start. */
  flippedSections: string[];
  /** Offers and conflict copies that the user has waved away. */
  dismissed: string[];
}

const isTexts = isListOf(isText);

export const useSettings = storedState<Settings>(
  'settings',
  {
    theme: 'cobalt',
    colorMode: 'system',
    autoArchive: false,
    addCreationDate: true,
    defaultReminder: '09:00',
    badgeSource: 'today',
    sortKey: 'priority',
    sortDir: 'asc',
    groupBy: 'none',
    activeFilters: { tasks: [], today: [] },
    flippedSections: [],
    dismissed: [],
  },
  {
    theme: isOneOf(THEME_NAMES),
    colorMode: isOneOf(COLOR_MODES),
    autoArchive: isFlag,
    addCreationDate: isFlag,
    defaultReminder: (value) => typeof value === 'string' && readClock(value) === value,
    badgeSource: isOneOf(BADGE_SOURCES),
    sortKey: isOneOf(SORT_KEYS),
    sortDir: isOneOf(SORT_DIRECTIONS),
    groupBy: isOneOf(GROUPINGS),
    activeFilters: isShaped({ tasks: isTexts, today: isTexts }),
    flippedSections: isTexts,
    dismissed: isTexts,
  },
);

export const changeSettings = (change: Partial<Settings>) => void useSettings.setState(change);

export const setFilters = (list: TabId, filters: string[]) =>
  changeSettings({ activeFilters: { ...useSettings.getState().activeFilters, [list]: filters } });

export const toggleFilter = (list: TabId, name: string) =>
  setFilters(list, toggled(useSettings.getState().activeFilters[list], name, sameName));

export const flipSection = (key: string) =>
  changeSettings({ flippedSections: toggled(useSettings.getState().flippedSections, key) });

export const dismiss = (what: string) =>
  changeSettings({ dismissed: [...useSettings.getState().dismissed, what] });
