import type { Input } from './types';

// In a browser, a ref to a view is its element.
const elementOf = <T = HTMLElement>(ref: unknown) => ref as T;

const CLICK_GRACE_MS = 50;
let pointerDown = false;
let afterRelease: (() => void)[] = [];

function release() {
  pointerDown = false;
  afterRelease.forEach(afterTap);
  afterRelease = [];
}

function afterTap(run: () => void) {
  setTimeout(() => (pointerDown ? afterRelease.push(run) : run()), CLICK_GRACE_MS);
}

addEventListener('pointerdown', () => (pointerDown = true), true);
for (const end of ['pointerup', 'pointercancel', 'contextmenu']) addEventListener(end, release, true);

export const input: Input = {
  hasMouse: () => matchMedia('(pointer: fine)').matches,
  isTyping: () => !!document.activeElement?.matches('input, textarea'),
  afterTap,

  keepsFieldFocus: {
    onMouseDown(event: MouseEvent) {
      if (!(event.target instanceof HTMLTextAreaElement)) event.preventDefault();
    },
  },

  hasLeft: (event, editor) =>
    document.hasFocus() &&
    !elementOf<HTMLElement | null>(editor)?.contains(
      elementOf<{ relatedTarget: Node | null }>(event).relatedTarget,
    ),

  placeCaret: (field, index) => elementOf<HTMLTextAreaElement>(field).setSelectionRange(index, index),

  fitToText(field) {
    if (CSS.supports('field-sizing', 'content')) return;
    const element = elementOf(field);
    element.style.height = '0';
    element.style.height = `${element.scrollHeight}px`;
  },

  refocus: (field) => afterTap(() => field.current?.focus()),

  modifierOf(press) {
    const { shiftKey, ctrlKey, metaKey } = elementOf<MouseEvent | undefined>(press?.nativeEvent) ?? {};
    return shiftKey ? 'range' : ctrlKey || metaKey ? 'toggle' : null;
  },

  onKeyboardPutAway: () => () => {},

  onBack: (listener) => input.onKeys({ Escape: listener }),

  onAnyTouch: (listener) => ({ onPointerDown: listener }),

  onKeys(actions) {
    const listener = (event: KeyboardEvent) => {
      const { key, ctrlKey, metaKey, shiftKey, altKey } = event;
      const action =
        actions[ctrlKey || metaKey ? `Ctrl+${shiftKey ? 'Shift+' : ''}${key.toLowerCase()}` : key];
      // Space and Enter belong to a button that has the focus.
      const owners =
        key === ' ' || key === 'Enter'
          ? 'input, textarea, button, [role=tab], [role=link]'
          : 'input, textarea';
      const isTaken =
        event.defaultPrevented ||
        elementOf(event.target).closest?.(owners) ||
        document.querySelector('[aria-modal]');
      if (!action || isTaken || altKey) return;
      event.preventDefault();
      action(event.repeat);
    };
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  },

  focusRow(control) {
    const row = elementOf(control).parentElement;
    const hasFocus = () => row?.contains(document.activeElement);
    if (!input.isTyping() && !hasFocus()) elementOf(control).focus({ preventScroll: true });
    return () => hasFocus() && elementOf(document.activeElement).blur();
  },
};
