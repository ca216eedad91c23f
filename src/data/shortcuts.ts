/** The one table of keys. Screens say what each does, and Help lists them from here. */
import { useEffect } from 'react';
import { input } from '../device/input';
import { useInView } from '../ui/inView';

export const SHORTCUTS = {
  down: { keys: ['j', 'ArrowDown'], help: 'Next task' },
  up: { keys: ['k', 'ArrowUp'], help: 'Previous task' },
  tick: { keys: [' '], help: 'Tick or untick' },
  edit: { keys: ['Enter', 'e'], help: 'Edit the line' },
  select: { keys: ['x'], help: 'Select' },
  today: { keys: ['t'], help: 'Due today' },
  tomorrow: { keys: ['m'], help: 'Due tomorrow' },
  date: { keys: ['d'], help: 'Pick a date' },
  priority: { keys: ['p'], help: 'Pick a priority' },
  delete: { keys: ['Delete', 'Backspace'], help: 'Delete' },
  undo: { keys: ['Ctrl+z'], help: 'Undo' },
  redo: { keys: ['Ctrl+Shift+z'], help: 'Redo' },
  add: { keys: ['n'], help: 'Add a task' },
  search: { keys: ['/'], help: 'Search' },
  tab: { keys: ['1', '2', '3', '4'], help: 'Change tab' },
  help: { keys: ['?'], help: 'This page' },
};

/** Any other key acts once, however long it is held. Delete would otherwise run on down the list. */
const REPEATING = ['down', 'up', 'undo', 'redo'];

export type ShortcutHandlers = Partial<Record<keyof typeof SHORTCUTS, (key: string) => void>>;

/** While the screen is in view. */
export function useShortcuts(handlers: ShortcutHandlers): void {
  const inView = useInView();
  useEffect(() => {
    const actions = Object.entries(handlers).flatMap(([id, run]) =>
      SHORTCUTS[id as keyof typeof SHORTCUTS].keys.map((key) => [
        key,
        (isHeld: boolean) => (!isHeld || REPEATING.includes(id)) && run(key),
      ]),
    );
    return inView ? input.onKeys(Object.fromEntries(actions)) : undefined;
  }, [inView, handlers]);
}
