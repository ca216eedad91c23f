// Focus and the keyboard, which React Native's Jest preset leaves blank.

let focused;
let isUp;
let blockedUntil;

export const keyboard = {
  /** The label of the field that it is up for, or null. */
  field: () => (focused && isUp ? focused.props['aria-label'] : null),
  /** A sheet's window takes the keyboard away. Until that window has gone, a field can get the focus but not the keyboard. */
  coverFor(milliseconds) {
    isUp = false;
    blockedUntil = Date.now() + milliseconds;
  },
};

export function connectKeyboard() {
  const { Keyboard, TextInput } = require('react-native');
  focused = null;
  keyboard.coverFor(-Infinity);
  Keyboard.isVisible = () => keyboard.field() !== null;
  Object.assign(TextInput.prototype, {
    setSelection() {},
    isFocused() {
      return focused === this;
    },
    focus() {
      if (focused === this) return;
      focused = this;
      isUp = Date.now() >= blockedUntil;
      this.props.onFocus?.();
    },
    blur() {
      if (focused === this) focused = null;
    },
    componentWillUnmount() {
      this.blur();
    },
  });
}
