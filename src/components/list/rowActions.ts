import type { GestureResponderEvent } from 'react-native';
import { pickFieldFor, postponeTasks, removeTasks } from '../../data/actions/taskActions';
import { useCalendar } from '../../data/calendar';
import { CalendarIcon, FlagIcon, type Glyph, SunIcon, SunriseIcon, TrashIcon } from '../../icons/glyphs';
import type { Tone } from '../../theme/palette';
import type { TaskLine } from '../../todotxt/line/taskLine';

/** What a swipe reveals, a mouse finds on hover, and a screen reader offers. */
export interface RowAction {
  label: string;
  icon: Glyph;
  fill: Tone;
  side: 'left' | 'right';
  run(task: TaskLine, press?: GestureResponderEvent): void;
}

const ROW_ACTIONS: RowAction[] = [
  { label: 'Today', icon: SunIcon, fill: 'done', side: 'left', run: ({ id }) => postponeTasks([id], 0) },
  {
    label: 'Tomorrow',
    icon: SunriseIcon,
    fill: 'accent',
    side: 'left',
    run: ({ id }) => postponeTasks([id], 1),
  },
  {
    label: 'Date',
    icon: CalendarIcon,
    fill: 'second',
    side: 'left',
    run: (task, press) => pickFieldFor([task], 'due', press),
  },
  {
    label: 'Priority',
    icon: FlagIcon,
    fill: 'second',
    side: 'right',
    run: (task, press) => pickFieldFor([task], 'priority', press),
  },
  { label: 'Delete', icon: TrashIcon, fill: 'danger', side: 'right', run: ({ id }) => removeTasks([id]) },
];

const WHEN_DUE_TODAY = ROW_ACTIONS.slice(1);

export const useRowActions = ({ due }: TaskLine) =>
  useCalendar(({ today }) => (due === today ? WHEN_DUE_TODAY : ROW_ACTIONS));
