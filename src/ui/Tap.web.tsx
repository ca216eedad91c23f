/** A browser's Pressable renders four times on the way to one click. Here index.html shows hover and press instead. */
import type { KeyboardEvent, MouseEvent, PointerEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { input } from '../device/input';
import type { TapProps } from './Tap';
import { styled } from './webStyles';

const HOLD_MS = 450;
const HOLD_SLOP = 10;

/** Lifting the finger after a hold clicks nothing. */
function watchForHold({ clientX, clientY, button }: PointerEvent, onHold: () => void) {
  if (button) return;
  const watching = new AbortController();
  const options = { capture: true, passive: false, signal: watching.signal };
  const timer = setTimeout(() => {
    addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), options);
    addEventListener('click', (event) => event.stopPropagation(), options);
    onHold();
  }, HOLD_MS);
  watching.signal.onabort = () => clearTimeout(timer);
  const stop = () => {
    clearTimeout(timer);
    input.afterTap(() => watching.abort());
  };
  addEventListener(
    'pointermove',
    (event) =>
      Math.hypot(event.clientX - clientX, event.clientY - clientY) > HOLD_SLOP && clearTimeout(timer),
    options,
  );
  for (const end of ['pointerup', 'pointercancel', 'contextmenu']) addEventListener(end, stop, options);
  addEventListener('pointerdown', () => watching.abort(), options);
}

const isAttribute = ([name]: [string, unknown]) => /^(aria-|tabIndex|onFocus|children|ref)/.test(name);

export function Tap({ style, filled, role = 'button', disabled, onPress, onHold, ...props }: TapProps) {
  const press = (event: MouseEvent | KeyboardEvent) => {
    event.stopPropagation();
    onPress?.(event as unknown as GestureResponderEvent);
  };
  // Browsers give the keys only to real buttons. On a task's checkbox, Enter is the shortcut that edits.
  const onKeyDown = (event: KeyboardEvent) => {
    if (
      event.target !== event.currentTarget ||
      (event.key !== ' ' && (event.key !== 'Enter' || role === 'checkbox'))
    )
      return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  const onContextMenu = (event: MouseEvent) => {
    event.preventDefault();
    onHold?.();
  };
  const shared = {
    ...Object.fromEntries(Object.entries(props).filter(isAttribute)),
    ...styled(filled ? 'box tap fades' : 'box tap washes', style),
    ...(onHold && { onContextMenu, onPointerDown: (event: PointerEvent) => watchForHold(event, onHold) }),
    ...(role === 'checkbox' && input.keepsFieldFocus),
    title: props.tooltip,
    onClick: press,
  };
  if (role === 'button') return <button type="button" role="button" disabled={!!disabled} {...shared} />;
  return role === 'none' ? (
    <div {...shared} />
  ) : (
    <div role={role} tabIndex={0} onKeyDown={onKeyDown} {...shared} />
  );
}
