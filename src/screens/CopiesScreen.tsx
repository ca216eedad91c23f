import { StyleSheet, View } from 'react-native';
import { Reading } from '../components/Reading';
import { CardList } from '../components/list/CardList';
import { listItems } from '../components/list/listItems';
import { dismissCopies, mergeCopies } from '../data/actions/recoveryActions';
import { useCalendar } from '../data/calendar';
import { useCopyMerge } from '../data/fileQueries';
import { useCurrentList } from '../data/listStates';
import { CheckIcon } from '../icons/glyphs';
import { groupBy } from '../lib/collections';
import type { ConflictCopy } from '../lists/conflictCopies';
import type { ListState } from '../lists/openList';
import { LAYOUT } from '../theme/layout';
import type { Command } from '../todotxt/commands/command';
import { type LineChange, applyEdits } from '../todotxt/commands/edits';
import type { Day } from '../todotxt/dates/days';
import { isCompleted } from '../todotxt/line/taskLine';
import type { Section } from '../todotxt/views/sections';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Label } from '../ui/Label';
import { Screen, ScreenActions, TitleBar } from '../ui/Screen';
import { useWhileInView } from '../ui/inView';
import { shieldTaps } from '../ui/underTheFinger';
import { Intro } from './recovery/Intro';
import { LineDiff } from './recovery/LineDiff';
import type { PageProps } from './routes';

type PreviewLine = Pick<LineChange, 'id' | 'before' | 'after'>;

const TITLES = {
  added: 'New tasks',
  ticked: 'Completed there',
  edited: 'Edited there',
  archived: 'Archived there',
  disputed: 'Changed on both sides',
};

function previewOf(command: Command, list: ListState, today: Day): Section<PreviewLine>[] {
  const result = command({ lines: list.lines, history: list.history, today });
  if ('refusal' in result) return [];
  const kindOf = ({ id, before, after }: PreviewLine): string => {
    if (after === null || result.transfer?.ids.includes(id)) return 'archived';
    if (before === null) return 'added';
    return isCompleted(after) && !isCompleted(before) ? 'ticked' : 'edited';
  };
  const groups = groupBy<string, PreviewLine>(applyEdits(list.lines, result.edits).changes, kindOf);
  groups.set(
    'disputed',
    (result.disputes ?? []).map(({ ours, theirs }, id) => ({ id, before: ours.raw, after: theirs })),
  );
  return Object.entries(TITLES)
    .map(([key, title]) => ({ key, title, lines: groups.get(key) ?? [] }))
    .filter(({ lines }) => lines.length);
}

export const copyName = ({ name }: ConflictCopy) => name || 'A version that iCloud set aside';

/** What merging conflict copies would change. */
export function CopiesScreen({ route, navigation }: PageProps<'Copies'>) {
  const key = route.params?.key;
  const list = useWhileInView(useCurrentList((state) => state));
  const today = useCalendar((calendar) => calendar.today);
  const copies = list.copies.filter((copy) => (key ? copy.key === key : copy.isPending));
  const { data, error } = useCopyMerge(copies);
  const sections = data && previewOf(data.command, list, today);
  const doubtful = copies.filter(({ isDoubtful }) => isDoubtful);

  const leave = () => navigation.isFocused() && navigation.goBack();
  const merge = () => {
    shieldTaps();
    void mergeCopies(copies).then(leave);
  };
  const disown = () => {
    dismissCopies(doubtful, true);
    leave();
  };
  const actions = (
    <ScreenActions>
      {doubtful.length > 0 && <Button label="Not a copy" onPress={disown} style={LAYOUT.grow} />}
      {!!sections?.length && <Button solid label="Merge" onPress={merge} style={LAYOUT.grow} />}
    </ScreenActions>
  );
  const header = (
    <>
      <Intro>
        Merging brings in these changes, and one Undo takes them back. Where both sides changed a line, you
        choose afterwards. Plaindue never changes or deletes a copy.
      </Intro>
      <Label kind="chip" tone="quiet" style={styles.names}>
        {copies.map(copyName).join('\n')}
      </Label>
    </>
  );
  return (
    <Screen footer={actions}>
      <TitleBar title={copies.length > 1 ? 'Conflict copies' : 'Conflict copy'} onBack={navigation.goBack} />
      {!sections && <Reading error={error} />}
      {sections?.length === 0 && (
        <EmptyState
          icon={CheckIcon}
          tone="done"
          title="Nothing to merge"
          text="Your list already has every change that the copy holds."
        />
      )}
      {!!sections?.length && (
        <CardList
          readOnly
          header={header}
          dividerInset={14}
          items={listItems(sections)}
          renderLine={(line) => (
            <View style={styles.line}>
              <LineDiff {...line} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  names: { paddingHorizontal: 18 },
  line: { paddingVertical: 12, paddingHorizontal: 14 },
});
