import { input } from '../device/input';
import { useFinger } from './underTheFinger';

const LOOK_EVERY_MS = 700;

/** Runs the jobs one at a time, each once the user has been still for a while. Returns the way to stop. */
export function runInPauses(jobs: readonly (() => void)[]): () => void {
  const waiting = [...jobs];
  let wasStill = false;
  const timer = setInterval(() => {
    const isStill = !useFinger.getState().isHolding && !input.isTyping();
    if (isStill && wasStill) waiting.shift()?.();
    if (!waiting.length) clearInterval(timer);
    wasStill = isStill;
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
