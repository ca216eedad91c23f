import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { askToRename } from '../../data/actions/taskActions';
import { closeSheet } from '../../data/sheets';
import { useKnownNames } from '../../data/stored/suggestionIndex';
import { PencilIcon } from '../../icons/glyphs';
import { LAYOUT, TOUCH } from '../../theme/layout';
import { type LineEdit, addName, removeName } from '../../todotxt/line/lineEdits';
import { isName, sameName } from '../../todotxt/line/names';
import { parseLines } from '../../todotxt/line/taskLine';
import { fold } from '../../todotxt/views/fold';
import { namesIn } from '../../todotxt/views/nameGroups';
import { Button, IconButton } from '../../ui/Button';
import { CheckSquare } from '../../ui/CheckSquare';
import { Label } from '../../ui/Label';
import { PickerGroup } from '../../ui/PickerGroup';
import { ScreenActions } from '../../ui/Screen';
import { Tap } from '../../ui/Tap';
import { TextField } from '../../ui/TextField';
import { shieldTaps } from '../../ui/underTheFinger';

const MOST_LISTED = 40;

interface Props {
  raws: readonly string[];
  onEdit(edit: LineEdit): void;
}

/** Adds projects and contexts to tasks, or takes them off. Nothing changes until Set names. */
export function NamesPicker({ raws, onEdit }: Props) {
  const known = useKnownNames(true);
  const [typed, setTyped] = useState('');
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  // A name that was typed or searched for goes to the top, where its tick can be seen.
  const [found, setFound] = useState<readonly string[]>([]);
  const carried = new Map(
    namesIn(parseLines(raws)).map(({ name, tasks }) => [
      name,
      tasks.length === raws.length || ('mixed' as const),
    ]),
  );

  const word = typed.trim();
  const fresh = (/^[+@]/.test(word) ? [word] : [`+${word}`, `@${word}`]).filter(isName);
  const names = [...found, ...carried.keys(), ...known, ...fresh]
    .filter((name) => fold(name).includes(fold(word)))
    .slice(0, MOST_LISTED + carried.size)
    .filter((name, index, all) => all.findIndex((other) => sameName(other, name)) === index);
  /** A whole name in the field, spelt as the list has it. */
  const typedName = isName(word) ? (names.find((name) => sameName(name, word)) ?? word) : undefined;

  const stateOf = (name: string) => choices.get(name) ?? carried.get(name) ?? false;
  const choose = (name: string | undefined, chosen: boolean) => {
    if (name) setChoices(new Map(choices).set(name, chosen));
    if (name && typed) setFound([name, ...found]);
    if (typed) shieldTaps();
    setTyped('');
  };
  const apply = () => {
    // A whole name that is still in the field was meant too.
    const all = typedName ? new Map(choices).set(typedName, true) : choices;
    onEdit((raw) =>
      [...all]
        .sort(([, one], [, other]) => Number(other) - Number(one))
        .reduce((line, [name, chosen]) => (chosen ? addName : removeName)(line, name), raw),
    );
    closeSheet();
  };

  return (
    <>
      <PickerGroup>
        <TextField
          label="Find or add a name"
          placeholder="+project or @context"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => choose(word && (typedName ?? names[0]), true)}
        />
      </PickerGroup>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.names}>
        {names.map((name) => (
          <View key={name} style={[LAYOUT.row, styles.row]}>
            <Tap
              role="checkbox"
              aria-checked={stateOf(name)}
              onPress={() => choose(name, stateOf(name) !== true)}
              style={[LAYOUT.row, styles.choice]}
            >
              <CheckSquare checked={stateOf(name)} />
              <Label
                kind="data"
                tone={name.startsWith('+') ? 'accent' : 'text'}
                numberOfLines={1}
                style={LAYOUT.shrink}
              >
                {name}
              </Label>
            </Tap>
            {known.includes(name) && (
              <IconButton
                label={`Rename ${name}`}
                icon={PencilIcon}
                tone="quiet"
                size={16}
                onPress={() => askToRename(name)}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <ScreenActions>
        <Button solid label="Set names" onPress={apply} style={LAYOUT.grow} />
      </ScreenActions>
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the button stays where it is while the names are narrowed down.
  names: { height: TOUCH * 6.5 },
  row: { paddingRight: 6 },
  choice: { flex: 1, gap: 12, minHeight: TOUCH, paddingHorizontal: 16 },
});
