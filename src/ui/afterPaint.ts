import { useEffect, useState } from 'react';

const BREATH_MS = 10;

/**
 * Follows `value` a frame behind, so that the answer to a tap or a key is drawn first. Whatever feeds a list
 * uses this and never `useDeferredValue`: FlashList changes its own state as it renders, and a render that
 * React abandons leaves it reaching for rows that it does not have.
 */
export function useAfterPaint<T>(value: T, first: T = value): T {
  const [trailing, setTrailing] = useState(first);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setTrailing(value), BREATH_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return trailing;
}

/** False until the component has been on screen. */
export const useHasPainted = () => useAfterPaint(true, false);
