import { ScrollView, StyleSheet, View } from 'react-native';
import { createFirstList, openFolder, openSingleFile } from '../data/actions/addingLists';
import { importFile } from '../data/actions/importExport';
import { useCalendar } from '../data/calendar';
import { folders } from '../device/folders';
import { Icon } from '../icons/Icon';
import { Mark } from '../icons/Mark';
import { ShieldCheckIcon } from '../icons/glyphs';
import { LAYOUT } from '../theme/layout';
import type { Tone } from '../theme/palette';
import { Button, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Label } from '../ui/Label';
import { Screen } from '../ui/Screen';

const Token = ({ tone, children }: { tone: Tone; children: string }) => (
  <Label kind="data" tone={tone}>
    {children}
  </Label>
);

export function WelcomeScreen() {
  const today = useCalendar((calendar) => calendar.today);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Mark size={56} />
        <Label kind="hero" role="heading" style={styles.name}>
          Plaindue
        </Label>
        <Label tone="second">Your tasks in one plain text file that any todo.txt tool can open.</Label>
        <Card aria-hidden style={styles.example}>
          <Label kind="data">
            <Token tone="danger">(A)</Token> Pay rent <Token tone="accent">+Money</Token>{' '}
            <Token tone="quiet">rec:+1m</Token>
          </Label>
          <Label kind="data">
            <Token tone="warning">(B)</Token> Call plumber <Token tone="accent">+House</Token>{' '}
            <Token tone="quiet">@phone</Token>
          </Label>
          <Label kind="data" tone="quiet" style={styles.struck}>{`x ${today} Buy stamps`}</Label>
        </Card>
        <View style={styles.choices}>
          <Button solid label="Create new todo.txt" onPress={createFirstList} />
          {folders.canPick ? (
            <Button label="Open existing folder" onPress={openFolder} />
          ) : (
            <Button label="Import a file" onPress={importFile} />
          )}
          <Label kind="small" tone="second" style={LAYOUT.centredText}>
            {folders.canPick
              ? 'Choose a folder that your devices already sync, and your tasks follow you.'
              : 'This browser cannot open folders, so it keeps the file itself. You can export it at any time.'}
          </Label>
          {folders.canPick && <TextButton label="Open a file" onPress={openSingleFile} />}
        </View>
        <View style={[LAYOUT.row, styles.promise]}>
          <Icon glyph={ShieldCheckIcon} tone="done" size={15} />
          <Label kind="chip" tone="quiet" style={LAYOUT.shrink}>
            No account. Nothing is collected.
          </Label>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: 24,
  },
  name: { marginTop: 18, marginBottom: 4 },
  example: { marginHorizontal: 0, marginVertical: 22, gap: 3 },
  struck: { textDecorationLine: 'line-through' },
  choices: { gap: 10 },
  promise: { justifyContent: 'center', gap: 8, marginTop: 16 },
});
