/** What is half typed in each list's add field. */
import * as v from 'valibot';
import { TYPED_TEXT_SCHEMA } from '../../lists/draft';
import { FORMAT_1_LIST } from '../../lists/migrateFormat1';
import { untouchedText } from '../../todotxt/line/typing';
import { TAB_IDS } from '../../todotxt/views/tabs';
import { openLists } from '../services';
import { storedState } from './storedState';

const CAPTURE_DRAFT = v.object({
  typed: TYPED_TEXT_SCHEMA,
  /** Where it was typed, and so what it inherits. */
  tab: v.picklist(TAB_IDS),
  view: v.optional(v.string()),
  day: v.optional(v.string()),
  /** The user has picked No date, which overrules the tab's. */
  noDate: v.optional(v.boolean()),
});

export type CaptureDraft = v.InferOutput<typeof CAPTURE_DRAFT>;

export const NO_CAPTURE: CaptureDraft = { typed: untouchedText(''), tab: 'tasks' };

export const useCaptureDrafts = storedState(
  'capture',
  v.object({ byList: v.fallback(v.record(v.string(), CAPTURE_DRAFT), {}) }),
  (stored) => ({ byList: { [FORMAT_1_LIST]: { ...NO_CAPTURE, typed: untouchedText(Object(stored).text) } } }),
);

export const currentCapture = () =>
  useCaptureDrafts.getState().byList[openLists.current?.id ?? ''] ?? NO_CAPTURE;

export function setCapture(draft: CaptureDraft): void {
  useCaptureDrafts.setState(({ byList }) => ({
    byList: { ...byList, [openLists.current?.id ?? '']: draft },
  }));
}
