/** Format 1 kept its one list's filters and folds among the settings, with sections known by their titles. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { readJson } from '../../lib/json';
import { FORMAT_1_LIST } from '../../lists/migrateFormat1';
import { SECTION_TITLES } from '../../todotxt/views/sections';
import { changePrefs } from './listPrefs';

const texts = v.array(v.string());

const SETTINGS = v.object({
  version: v.literal(1),
  state: v.object({
    activeFilters: v.fallback(v.record(v.string(), texts), {}),
    flippedSections: v.fallback(texts, []),
  }),
});

const keyOfTitle = (title: string) =>
  Object.entries(SECTION_TITLES).find(([, known]) => known === title)?.[0] ?? title;

/** Must run before the settings are loaded, which rewrites them without these. */
export async function migrateFormat1Prefs(): Promise<void> {
  const old = readJson(SETTINGS, await AsyncStorage.getItem('plaindue.settings'))?.state;
  if (!old) return;
  const flippedSections = old.flippedSections.map((section) => section.replace(/(?<= ).*/, keyOfTitle));
  changePrefs(() => ({ filters: old.activeFilters, flippedSections }), FORMAT_1_LIST);
}
