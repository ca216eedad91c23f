import type { RefObject } from 'react';
import type { BlurEvent, GestureResponderEvent, TextInput, View } from 'react-native';

/** Where focus, keys and pointers differ between a phone and a browser. */
export interface Input {
  hasMouse(): boolean;
  isTyping(): boolean;
  /** Props for a view in which a press leaves the focus, and so the keyboard, where it is. */
  keepsFieldFocus: object;
  /** False when the focus only moved within `editor`, or the user switched to another window. */
  hasLeft(event: BlurEvent, editor: View | null): boolean;
  /** Waits out a tap in progress, which would miss if the layout moved under it. */
  afterTap(run: () => void): void;
  placeCaret(field: TextInput, index: number): void;
  fitToText(field: TextInput): void;
  /** Gives a field the focus, and the keyboard, back from a sheet that is closing. */
  refocus(field: RefObject<TextInput | null>): void;
  /** What a click with Shift, or with Ctrl or Command, asks for. */
  modifierOf(press: GestureResponderEvent | undefined): 'range' | 'toggle' | null;
  /** Android's Back hides the keyboard and leaves the field focused. Returns the way to stop. */
  onKeyboardPutAway(listener: () => void): () => void;
  /** Android's Back, or Escape outside any field. The listener answers whether it closed something. Returns the way to stop. */
  onBack(listener: () => boolean): () => void;
  /** Props for the app's root view, which report every touch or click before anything handles it. */
  onAnyTouch(listener: () => void): object;
  /** Keys pressed outside any field, named as `j`, `ArrowDown` or `Ctrl+Shift+z`. Returns the way to stop. */
  onKeys(actions: Record<string, (isHeld: boolean) => void>): () => void;
  /** Gives a row's control the focus, unless that row or a field has it. Returns the way to take it from the row. */
  focusRow(control: View): () => void;
}
