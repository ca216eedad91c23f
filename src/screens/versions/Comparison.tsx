import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/list/CardList';
import { listItems } from '../../components/list/listItems';
import { useTaskList } from '../../data/taskList';
import { type ComparedLine, compareLines } from '../../saving/merge/restoring';
import { usePalette } from '../../theme/usePalette';
import { clip } from '../../todotxt/display/display';
import { TextButton } from '../../ui/Button';
import { Label } from '../../ui/Label';

const LONGEST_LINE = 600;

const MARKS = {
  there: { sign: '+', words: 'Only in this version', tone: 'done', tint: 'doneTint' },
  here: { sign: '−', words: 'Only in your list', tone: 'danger', tint: 'dangerTint' },
} as const;

function MarkedLine({ raw, only, onAdd }: ComparedLine & { onAdd?(raw: string): void }) {
  const palette = usePalette();
  const mark = only && MARKS[only];
  const text = clip(raw, LONGEST_LINE);
  return (
    <View style={[styles.line, mark && { backgroundColor: palette[mark.tint] }]}>
      <Label
        kind="data"
        tone={mark?.tone}
        role={mark ? 'img' : undefined}
        aria-label={mark?.words}
        style={styles.sign}
      >
        {mark?.sign}
      </Label>
      <Label kind="data" tone={mark ? 'text' : 'second'} selectable style={styles.text}>
        {text}
      </Label>
      {onAdd && only === 'there' && (
        <TextButton small tone="done" label="Add" aria-label={`Add ${text}`} onPress={() => onAdd(raw)} />
      )}
    </View>
  );
}

interface Props {
  raws: readonly string[] | undefined;
  header: ReactElement;
  onAdd?(raw: string): void;
}

/** Another version beside today's list: first what differs, then all of it with the differences marked. */
export function Comparison({ raws, header, onAdd }: Props) {
  const tasks = useTaskList((state) => state.tasks);
  const whole = (raws ? compareLines(raws, tasks) : []).map((line, id) => ({ ...line, id }));
  const sections = [
    ...Object.entries(MARKS).map(([key, { words }]) => ({
      key,
      title: words,
      lines: whole.filter(({ only }) => only === key),
    })),
    { key: 'whole', title: 'The whole version', lines: whole.filter(({ only }) => only !== 'here') },
  ].filter(({ lines }) => lines.length);
  return (
    <CardList
      readOnly
      header={header}
      dividerInset={0}
      items={listItems(sections)}
      renderLine={({ raw, only }, { section }) => (
        <MarkedLine raw={raw} only={only} onAdd={section.key === 'there' ? onAdd : undefined} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: 6 },
  sign: { minWidth: 32, paddingVertical: 12, paddingLeft: 14 },
  text: { flex: 1, paddingVertical: 12, paddingRight: 8 },
});
