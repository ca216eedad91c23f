/**
 * Nothing moves or appears where the next tap will land. What can wait is held in place until the user pauses.
 * What cannot wait, such as a sheet closing, is followed by a moment in which no tap counts.
 */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { input } from '../device/input';

const PAUSE_MS = 1200;
// Longer than the gap in a double tap, and shorter than it takes to aim at something new.
const SHIELD_MS = 350;

export const useFinger = create(() => ({ isHolding: false, isShielded: false }));

let holdTimer: ReturnType<typeof setTimeout> | undefined;
let shieldTimer: ReturnType<typeof setTimeout> | undefined;

export function releaseLayout(): void {
  clearTimeout(holdTimer);
  if (useFinger.getState().isHolding) useFinger.setState({ isHolding: false });
}

/** Every touch calls this. */
export function holdLayout(): void {
  clearTimeout(holdTimer);
  holdTimer = setTimeout(releaseLayout, PAUSE_MS);
  if (!useFinger.getState().isHolding) useFinger.setState({ isHolding: true });
}

/** For a change of layout that the user has asked for, and should see at once. */
export function shieldTaps(): void {
  clearTimeout(holdTimer);
  clearTimeout(shieldTimer);
  shieldTimer = setTimeout(() => useFinger.setState({ isShielded: false }), SHIELD_MS);
  useFinger.setState({ isHolding: false, isShielded: true });
}

/** `value` as it was when the user last paused. */
export function useSteady<T>(value: T): T {
  const [steady, setSteady] = useState({ value });
  // Nothing renders when a hold begins or ends, unless it has something to hold back.
  const isHeld = useFinger(({ isHolding }) => isHolding && steady.value !== value);
  if (!isHeld && steady.value !== value) setSteady({ value });
  return isHeld ? steady.value : value;
}

/** Goes last in the app's root, and in any modal. */
export function TapShield() {
  const isShielded = useFinger((finger) => finger.isShielded);
  return (
    isShielded && (
      <View
        aria-hidden
        collapsable={false}
        {...input.keepsFieldFocus}
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
