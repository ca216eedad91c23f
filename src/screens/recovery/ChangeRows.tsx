import { StyleSheet, View } from 'react-native';
import { ROW } from '../../components/list/TaskBody';
import { currentWording } from '../../data/feedback';
import { currentList } from '../../data/listStates';
import { dispatcher } from '../../data/services';
import { Icon } from '../../icons/Icon';
import {
  ArchiveIcon,
  AtSignIcon,
  BellIcon,
  CalendarIcon,
  ChevronDownIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  CircleCheckIcon,
  CircleIcon,
  FlagIcon,
  FolderInputIcon,
  GitMergeIcon,
  type Glyph,
  HistoryIcon,
  PencilIcon,
  PlusIcon,
  SkipForwardIcon,
  TrashIcon,
  UndoIcon,
} from '../../icons/glyphs';
import { groupBy } from '../../lib/collections';
import { plural } from '../../lib/text';
import { type HistoryLine, linesOfEntry, wayBack } from '../../saving/merge/historyLines';
import { LAYOUT, ROW_INSET } from '../../theme/layout';
import type { Tone } from '../../theme/palette';
import type { Command, CommandContext, OutcomeKind } from '../../todotxt/commands/command';
import { type HistoryEntry, isExternal } from '../../todotxt/commands/historyEntry';
import { undoEntry } from '../../todotxt/commands/undo';
import { clockOf } from '../../todotxt/dates/days';
import { clockLabel } from '../../todotxt/display/labels';
import { outcomeLabel, repeatNote } from '../../todotxt/display/outcomeLabels';
import { TextButton } from '../../ui/Button';
import { Label } from '../../ui/Label';
import { Tap } from '../../ui/Tap';
import { usePages } from '../routes';
import { LineDiff } from './LineDiff';

const ICONS: Record<OutcomeKind, [Glyph, Tone?]> = {
  added: [PlusIcon],
  completed: [CircleCheckIcon, 'done'],
  reopened: [CircleIcon],
  deleted: [TrashIcon, 'danger'],
  edited: [PencilIcon],
  dated: [CalendarIcon],
  prioritised: [FlagIcon],
  named: [AtSignIcon],
  renamed: [AtSignIcon],
  skipped: [SkipForwardIcon],
  archived: [ArchiveIcon],
  moved: [FolderInputIcon],
  received: [FolderInputIcon],
  restored: [HistoryIcon],
  broughtBack: [HistoryIcon],
  merged: [GitMergeIcon],
  settled: [GitMergeIcon],
  undone: [UndoIcon],
  redone: [UndoIcon],
  external: [GitMergeIcon],
};

function tallyOf(entry: HistoryEntry): string {
  const kindOf = ({ before, after, changes: [change] }: HistoryLine) => {
    if (!change) return 'lost a conflict';
    return before === null ? 'added' : after !== null ? 'edited' : change.movedTo ? 'archived' : 'removed';
  };
  return [...groupBy(linesOfEntry(entry), kindOf)]
    .sort()
    .map(([kind, lines]) => `${lines.length} ${kind}`)
    .join(', ');
}

const run = (command: Command) => () => dispatcher.dispatch(currentList(), command);

interface EntryProps {
  entry: HistoryEntry;
  context: CommandContext;
  isOpen: boolean;
  onToggle(): void;
}

export function EntryRow({ entry, context, isOpen, onToggle }: EntryProps) {
  const pages = usePages();
  const { outcome, source, version, changes } = entry;
  const wording = currentWording();
  const [icon, tone] = ICONS[outcome.kind];
  const undo = undoEntry(entry, { exact: true });
  const isOurs = !isExternal(entry) && outcome.kind !== 'received' && changes.length > 0;
  const canUndo = isOurs && !('refusal' in undo(context));
  const notes = [
    clockLabel(clockOf(new Date(entry.time)), wording.region),
    isExternal(entry) && (version ? plural(outcome.count, 'line') : tallyOf(entry)),
    outcome.kind === 'renamed' && plural(outcome.count, 'task'),
    repeatNote(outcome, wording).replace(/^./, (letter) => letter.toLowerCase()),
    source && `from a ${source}`,
    isOurs && !canUndo && 'changed since',
  ];
  return (
    <View style={[styles.row, styles.withButton]}>
      <Tap
        aria-expanded={version ? undefined : isOpen}
        onPress={version ? () => pages.navigate('Version', { name: version }) : onToggle}
        style={[styles.row, LAYOUT.mainWords]}
      >
        <View style={ROW.ring}>
          <Icon glyph={source === 'reminder' ? BellIcon : icon} tone={tone} />
        </View>
        <View style={[LAYOUT.fill, styles.words]}>
          <Label kind="task">{outcomeLabel(outcome, wording)}</Label>
          <Label kind="chip" tone="quiet">
            {notes.filter(Boolean).join(' · ')}
          </Label>
        </View>
        {!canUndo && (
          <View style={styles.arrow}>
            <Icon
              glyph={version ? ChevronRightIcon : isOpen ? ChevronUpIcon : ChevronDownIcon}
              tone="accent"
              size={18}
            />
          </View>
        )}
      </Tap>
      {canUndo && <TextButton small label="Undo" onPress={run(undo)} style={styles.button} />}
    </View>
  );
}

export function LineRow({
  entry,
  line,
  context,
}: Pick<EntryProps, 'entry' | 'context'> & { line: HistoryLine }) {
  const way = wayBack(entry, line, context);
  return (
    <View style={[styles.row, styles.withButton, styles.line]}>
      <View style={[LAYOUT.mainWords, styles.words]}>
        <LineDiff {...line} />
      </View>
      {way && <TextButton small label={way.label} onPress={run(way.command)} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  withButton: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  line: { paddingLeft: ROW_INSET },
  words: { paddingVertical: 12, paddingRight: 8 },
  arrow: { padding: 14, paddingLeft: 0 },
  button: { marginRight: 6 },
});
