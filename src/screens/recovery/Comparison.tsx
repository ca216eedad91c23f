import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/list/CardList';
import { listItems } from '../../components/list/listItems';
import { bringBack } from '../../data/actions/recoveryActions';
import { useCurrentList } from '../../data/listStates';
import { multisetMatcher } from '../../lib/collections';
import { clip } from '../../lib/text';
import { linesOf } from '../../saving/files/fileText';
import { lineChangesBetween } from '../../saving/merge/changes';
import { type ComparedLine, compareLines } from '../../saving/merge/comparison';
import { textWidth } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import { withLineBreaks } from '../../todotxt/line/typing';
import { TextButton } from '../../ui/Button';
import { Label } from '../../ui/Label';

const LONGEST_LINE = 600;

const MARKS = {
  there: { sign: '+', words: 'Only in this version', tone: 'done', tint: 'doneTint' },
  here: { sign: '−', words: 'Only in your list', tone: 'danger', tint: 'dangerTint' },
} as const;

function MarkedLine({ raw, only, isAdded, onAdd }: ComparedLine & { isAdded: boolean; onAdd?(): void }) {
  const palette = usePalette();
  const mark = only && MARKS[only];
  const text = withLineBreaks(clip(raw, LONGEST_LINE));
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
        <TextButton
          small
          tone="done"
          label={isAdded ? 'Added' : 'Add'}
          aria-label={`Add ${text}`}
          disabled={isAdded}
          onPress={onAdd}
          style={styles.add}
        />
      )}
    </View>
  );
}

interface Props {
  text: string | undefined;
  header: ReactElement;
  /** Offers the lines that the list lacks. */
  canAdd?: boolean;
}

/** Another version beside the list: first what differs, then all of it with the differences marked. */
export function Comparison({ text, header, canAdd }: Props) {
  const live = useCurrentList(({ lines }) => lines);
  // The comparison is with the list as it was on arrival, so that a line stays in its place once it is added.
  const [tasks] = useState(live);
  const whole = (text === undefined ? [] : compareLines(linesOf(text), tasks)).map((line, id) => ({
    ...line,
    id,
  }));
  const isNew = multisetMatcher(lineChangesBetween(tasks, live).map(({ after }) => after ?? ''));
  const added = new Set(whole.filter(({ raw, only }) => only === 'there' && isNew(raw)));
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
      renderLine={(line, { section }) => (
        <MarkedLine
          {...line}
          isAdded={added.has(line)}
          onAdd={canAdd && section.key === 'there' ? () => bringBack(line.raw) : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: 6 },
  sign: { minWidth: 32, paddingVertical: 12, paddingLeft: 14 },
  add: { minWidth: textWidth(56) },
  // Without a width to start from, a long address would set the width of the row.
  text: { flex: 1, width: 0, paddingVertical: 12, paddingRight: 8 },
});
