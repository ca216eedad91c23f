import { Fragment, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { TOKEN_TONES, Warning } from '../../components/Chip';
import { GrowingField } from '../../components/editor/GrowingField';
import { currentDay } from '../../data/calendar';
import { isWithinLimit, startEditing, tooLongMessage, typeInDraft } from '../../data/editing';
import { clip } from '../../lib/text';
import { LAYOUT } from '../../theme/layout';
import { UNSEEN } from '../../theme/palette';
import { TYPE } from '../../theme/type';
import { type TaskLine, parseLine } from '../../todotxt/line/taskLine';
import { LINE_BREAK, tokensOf } from '../../todotxt/line/tokens';
import {
  LONGEST_EDITED_LINE,
  type TypedText,
  untouchedText,
  withLineBreaks,
  withText,
} from '../../todotxt/line/typing';
import { reworded, wordsToEdit } from '../../todotxt/line/words';
import { Label } from '../../ui/Label';

const LONGEST_COLOURED = 500;
interface Props {
  task: TaskLine;
  /** The whole line as it is being typed, if it is. */
  typed: TypedText | undefined;
  onFinish(): void;
}

function ColouredWords({ words }: { words: string }) {
  const tokens = tokensOf(words);
  return (
    <Label kind="lead" style={styles.words}>
      {tokens.map(({ type, start, end }, index) => (
        <Fragment key={start}>
          {words.slice(tokens[index - 1]?.end ?? 0, start)}
          <Label kind="lead" tone={TOKEN_TONES[type].text}>
            {words.slice(start, end)}
          </Label>
        </Fragment>
      ))}
      {words.slice(tokens.at(-1)?.end)}
    </Label>
  );
}

export function WordsField({ task, typed, onFinish }: Props) {
  const field = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  // A tag that is being typed must stay in the field, so the words are not read back from the line meanwhile.
  const [typing, setTyping] = useState<{ from: TaskLine; words: string; text: string } | null>(null);
  const line = typed ? parseLine(typed.text.replaceAll('\n', LINE_BREAK), task.id) : task;
  const { from, words } =
    typed && typing?.text === typed.text ? typing : { from: line, words: withLineBreaks(wordsToEdit(line)) };

  const onChangeText = (next: string) => {
    const saved = from.raw.includes(LINE_BREAK)
      ? next.replace(/\r?\n/g, LINE_BREAK)
      : next.replace(/[\r\n]+/g, ' ');
    const text = withLineBreaks(reworded(from, saved, currentDay()));
    if (!isWithinLimit(text, LONGEST_EDITED_LINE)) return;
    setTyping({ from, words: withLineBreaks(saved), text });
    startEditing(task, 'detail');
    typeInDraft(withText(typed ?? untouchedText(''), text, currentDay()));
  };

  if (task.raw.length > LONGEST_EDITED_LINE) {
    return (
      <View style={[styles.frame, styles.words]}>
        <Label kind="lead" numberOfLines={4}>
          {clip(words, LONGEST_COLOURED)}
        </Label>
        <Warning text={tooLongMessage(LONGEST_EDITED_LINE)} />
      </View>
    );
  }

  // A text field has one colour, so at rest a coloured copy is drawn in its place.
  const coloured = !focused && words.length < LONGEST_COLOURED;
  return (
    <View style={styles.frame}>
      <GrowingField
        ref={field}
        aria-label="Task text"
        placeholder="What is to be done?"
        value={words}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onSubmit={onFinish}
        onEscape={onFinish}
        style={[TYPE.lead, styles.words, coloured && styles.unseen]}
      />
      {coloured && (
        <View aria-hidden style={[StyleSheet.absoluteFill, LAYOUT.untouchable]}>
          <ColouredWords words={words} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  words: { maxHeight: 320, paddingTop: 15, paddingBottom: 15, paddingLeft: 0, paddingRight: 14 },
  unseen: { color: UNSEEN },
});
