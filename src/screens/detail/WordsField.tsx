import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { TOKEN_TONES } from '../../components/Chip';
import { GrowingField } from '../../components/editor/GrowingField';
import { finishEditing, typeInDraft } from '../../data/editing';
import { LAYOUT } from '../../theme/layout';
import { TYPE } from '../../theme/type';
import { markTokens } from '../../todotxt/display/display';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { reworded, wordsToEdit } from '../../todotxt/line/words';
import { Label } from '../../ui/Label';

const LONGEST_COLOURED = 500;
const finish = () => finishEditing();

export function WordsField({ task }: { task: TaskLine }) {
  const field = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  // A tag that is being typed must stay in the field, so the words are not read back from the line meanwhile.
  const [typing, setTyping] = useState<{ from: TaskLine; words: string; raw: string } | null>(null);
  const { from, words } = typing?.raw === task.raw ? typing : { from: task, words: wordsToEdit(task) };

  const onChangeText = (typed: string) => {
    const oneLine = typed.replace(/[\r\n]+/g, ' ');
    const raw = reworded(from, oneLine);
    setTyping({ from, words: oneLine, raw });
    typeInDraft(raw);
  };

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
        onSubmit={finish}
        onEscape={finish}
        style={[TYPE.lead, styles.words, coloured && styles.unseen]}
      />
      {coloured && (
        <View aria-hidden style={[StyleSheet.absoluteFill, LAYOUT.untouchable]}>
          <Label kind="lead" style={styles.words}>
            {markTokens({ text: words }).map(({ text, type }, index) =>
              type ? (
                <Label key={index} kind="lead" tone={TOKEN_TONES[type].text}>
                  {text}
                </Label>
              ) : (
                text
              ),
            )}
          </Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  words: { maxHeight: 320, paddingTop: 15, paddingBottom: 15, paddingLeft: 0, paddingRight: 14 },
  // Android takes 'transparent' for no colour, and draws black.
  unseen: { color: '#FFFFFF00' },
});
