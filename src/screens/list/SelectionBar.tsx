import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  askWhereToMove,
  deleteAll,
  idsOf,
  pickFieldFor,
  pickNamesFor,
  toggleAll,
} from '../../data/actions/taskActions';
import { useListStates } from '../../data/listStates';
import { setSelected, shownTasks, stopSelecting, targetTasks, useSelection } from '../../data/selection';
import { Icon } from '../../icons/Icon';
import {
  AtSignIcon,
  CalendarIcon,
  CircleCheckIcon,
  CircleIcon,
  FlagIcon,
  FolderInputIcon,
  type Glyph,
  TrashIcon,
  XIcon,
} from '../../icons/glyphs';
import { LAYOUT, TOUCH, useIsWide } from '../../theme/layout';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import type { TaskLine } from '../../todotxt/line/taskLine';
import type { Section } from '../../todotxt/views/sections';
import { IconButton, TextButton } from '../../ui/Button';
import { Label } from '../../ui/Label';
import { TitleBar } from '../../ui/Screen';
import { Tap } from '../../ui/Tap';
import { useCloseOnBack } from '../../ui/backButton';

/** The open tasks that are shown, or all of them if none is open. */
function selectAll(): void {
  const shown = shownTasks();
  const open = shown.filter(({ completed }) => !completed);
  setSelected(idsOf(open.length ? open : shown), true);
}

interface Props {
  sections: readonly Section[];
}

/** Those that are still in the tab, which an outside change or a filter may have taken them from. */
function useSelectedTasks(sections: Props['sections']): TaskLine[] {
  const selected = useSelection((selection) => selection.selected);
  return sections.flatMap(({ lines }) => lines.filter(({ id }) => selected?.has(id)));
}

export function SelectionHeader({ sections }: Props) {
  const count = new Set(idsOf(useSelectedTasks(sections))).size;
  useCloseOnBack('selection', stopSelecting);
  return (
    <TitleBar>
      <IconButton
        label="Stop selecting"
        icon={XIcon}
        size={22}
        onPress={stopSelecting}
        style={styles.close}
      />
      <Label kind="title" role="heading" aria-live="polite" style={LAYOUT.fill}>{`${count} selected`}</Label>
      <TextButton label="Select all" onPress={selectAll} />
    </TitleBar>
  );
}

interface BarAction {
  label: string;
  name: string;
  icon: Glyph;
  tone?: Tone;
  run(tasks: TaskLine[], press: GestureResponderEvent): void;
}

const COMPLETE: BarAction = {
  label: 'Complete',
  name: 'Complete selected',
  icon: CircleCheckIcon,
  run: toggleAll,
};

const REOPEN: BarAction = { label: 'Reopen', name: 'Reopen selected', icon: CircleIcon, run: toggleAll };

const MOVE: BarAction = {
  label: 'Move',
  name: 'Move selected',
  icon: FolderInputIcon,
  run: (tasks) => askWhereToMove(tasks),
};

const ACTIONS: BarAction[] = [
  {
    label: 'Date',
    name: 'Date for selected',
    icon: CalendarIcon,
    run: (tasks, press) => pickFieldFor(tasks, 'due', press),
  },
  {
    label: 'Priority',
    name: 'Priority for selected',
    icon: FlagIcon,
    run: (tasks, press) => pickFieldFor(tasks, 'priority', press),
  },
  { label: 'Names', name: 'Names for selected', icon: AtSignIcon, run: pickNamesFor },
  MOVE,
  { label: 'Delete', name: 'Delete selected', icon: TrashIcon, tone: 'danger', run: deleteAll },
];

/** Takes the place of the add field and the tab bar. */
export function SelectionBar({ sections }: Props) {
  const { card, edge } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useIsWide() ? 0 : bottom;
  const hasSeveralLists = useListStates(({ all }) => all.length > 1);
  const tasks = useSelectedTasks(sections);
  const areAllDone = tasks.length > 0 && tasks.every(({ completed }) => completed);
  const actions = [
    areAllDone ? REOPEN : COMPLETE,
    ...ACTIONS.filter((action) => hasSeveralLists || action !== MOVE),
  ];
  return (
    <View role="toolbar" style={[styles.bar, { backgroundColor: card, borderColor: edge, paddingBottom }]}>
      {actions.map(({ label, name, icon, tone = 'text', run }) => (
        <Tap
          key={name}
          aria-label={name}
          disabled={!tasks.length}
          onPress={(press) => run(targetTasks(), press)}
          style={styles.action}
        >
          <Icon glyph={icon} size={22} tone={tone} />
          <Label kind="tab" tone={tone} numberOfLines={1}>
            {label}
          </Label>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  close: { marginLeft: -12 },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  action: { flexGrow: 1, minWidth: TOUCH, alignItems: 'center', gap: 2, paddingVertical: 8 },
});
