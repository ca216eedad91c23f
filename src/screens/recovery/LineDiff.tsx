import { diffArrays } from 'diff/lib/diff/array.js';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { clip } from '../../lib/text';
import type { LineChange } from '../../todotxt/commands/edits';
import { withLineBreaks } from '../../todotxt/line/typing';
import { Label } from '../../ui/Label';

const LONGEST_LINE = 600;

const wordsIn = (raw: string) => withLineBreaks(clip(raw, LONGEST_LINE)).split(' ');

/** A line that was added or removed, or an edited one with the words that went and came. */
export function LineDiff({ before, after }: Pick<LineChange, 'before' | 'after'>) {
  if (before === null || after === null) {
    const text = wordsIn(before ?? after ?? '').join(' ');
    return (
      <Label
        kind="due"
        tone={after === null ? 'danger' : 'done'}
      >{`${after === null ? '−' : '+'} ${text}`}</Label>
    );
  }
  return (
    <Label kind="due" tone="second">
      {diffArrays(wordsIn(before), wordsIn(after)).map(({ value, added, removed }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          <Label
            kind="due"
            tone={added ? 'done' : removed ? 'danger' : 'second'}
            style={removed && styles.struck}
          >
            {value.join(' ')}
          </Label>
        </Fragment>
      ))}
    </Label>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
