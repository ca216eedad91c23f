import { type GestureResponderEvent, Keyboard } from 'react-native';
import { create } from 'zustand';
import { input } from '../device/input';
import type { LineEdit } from '../todotxt/line/lineEdits';
import type { TabId } from './settings';

export type LineField = 'priority' | 'due' | 'start' | 'reminder' | 'repeat';

export interface Question {
  title: string;
  message?: string;
  /** Shown whole, as data: an address, say. */
  quote?: string;
  /** The first is the likely one. Closing the sheet is the same as `decline`. */
  answers: { label: string; run(): void }[];
  decline: string;
}

export type Sheet =
  | { kind: 'field'; field: LineField; raw: string; onEdit(edit: LineEdit): void }
  | { kind: 'defaultReminder' }
  | { kind: 'view'; list: TabId }
  | ({ kind: 'question' } & Question);

export type Anchor = Pick<DOMRect, 'top' | 'bottom' | 'left' | 'right'>;

interface Sheets {
  /** One at a time, since modals over modals are fragile on phones. */
  open: { sheet: Sheet; anchor: Anchor | null; onClosed?: () => void } | null;
}

export const useSheets = create<Sheets>(() => ({ open: null }));

/** With a mouse, the sheet is a popover at whatever was clicked. */
export function openSheet(sheet: Sheet, press?: GestureResponderEvent, onClosed?: () => void): void {
  const anchor = press && input.hasMouse() ? press.currentTarget.getBoundingClientRect() : null;
  useSheets.setState({ open: { sheet, anchor, onClosed } });
  Keyboard.dismiss();
}

export function closeSheet(): void {
  const { open } = useSheets.getState();
  useSheets.setState({ open: null });
  open?.onClosed?.();
}

export const ask = (question: Question) => openSheet({ kind: 'question', ...question });
