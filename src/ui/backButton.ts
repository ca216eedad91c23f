import { useEffect, useEffectEvent } from 'react';
import { input } from '../device/input';
import { useInView } from './inView';

/** What Android's Back and a keyboard's Escape close, innermost first. A sheet comes before all of these, as a modal. */
const LAYERS = ['swipe', 'search', 'editor', 'selection', 'page'] as const;

type Layer = (typeof LAYERS)[number];

const open = new Set<{ layer: Layer; close(): void }>();
let stopListening = () => {};

function closeInnermost(): boolean {
  const [innermost] = [...open].sort((one, other) => LAYERS.indexOf(one.layer) - LAYERS.indexOf(other.layer));
  innermost?.close();
  return !!innermost;
}

/** While `close` is given and the screen is in view. */
export function useCloseOnBack(layer: Layer, close: (() => void) | false | undefined): void {
  const isOpen = useInView() && !!close;
  const onClose = useEffectEvent(() => close && close());
  useEffect(() => {
    if (!isOpen) return;
    const entry = { layer, close: () => onClose() };
    open.add(entry);
    // Android asks the newest listener first, and this one has to come before the navigator's.
    stopListening();
    stopListening = input.onBack(closeInnermost);
    return () => void open.delete(entry);
  }, [isOpen, layer]);
}
