import { type GestureResponderEvent, Keyboard } from 'react-native';
import { create } from 'zustand';
import { input } from '../device/input';
import type { LineEdit } from '../todotxt/line/lineEdits';
import type { TabId } from '../todotxt/views/tabs';
import { shieldTaps } from '../ui/underTheFinger';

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

export interface TextPrompt {
  title: string;
  message?: string;
  label: string;
  initial: string;
  submit: string;
  /** Why the text will not do, or null if it will. */
  faultOf(text: string): string | null;
  onSubmit(text: string): void;
}

export interface FieldChoice {
  field: LineField;
  /** The line whose present value the picker shows. */
  raw: string;
  /** The task or tasks that it is for, where the screen does not show that. */
  subject?: string;
  /** A new due date moves only this occurrence of a repeat. */
  postpones?: boolean;
  onEdit(edit: LineEdit): void;
  onNoDate?(): void;
  onSkip?(): void;
}

export type Sheet =
  | ({ kind: 'field' } & FieldChoice)
  | { kind: 'defaultReminder' }
  | { kind: 'names'; raws: readonly string[]; subject?: string; onEdit(edit: LineEdit): void }
  | { kind: 'view'; tab: TabId; viewId?: string }
  | { kind: 'viewsAndLists'; tab: TabId | 'archive'; viewId?: string }
  | { kind: 'saveView'; viewId?: string }
  | ({ kind: 'prompt' } & TextPrompt)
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
  shieldTaps();
  Keyboard.dismiss();
}

export function closeSheet(): void {
  const { open } = useSheets.getState();
  if (!open) return;
  useSheets.setState({ open: null });
  shieldTaps();
  open.onClosed?.();
}

export const ask = (question: Question) => openSheet({ kind: 'question', ...question });

export const askForText = (prompt: TextPrompt) => openSheet({ kind: 'prompt', ...prompt });
