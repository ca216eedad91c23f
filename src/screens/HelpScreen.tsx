import { Platform, StyleSheet, View } from 'react-native';
import { SHORTCUTS } from '../data/shortcuts';
import { input } from '../device/input';
import { textWidth } from '../theme/type';
import { CardSlice } from '../ui/Card';
import { Label } from '../ui/Label';
import { Screen, ScreenScroll, TitleBar } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import type { PageProps } from './routes';

type Entry = [what: string, meaning: string];

const SYNTAX: Entry[] = [
  ['(A)', 'Priority, A to Z, at the start'],
  ['+House @phone', 'A project, and a context'],
  ['due:2030-01-20', 'Due date. You can type due:tomorrow, due:fri or due:3d'],
  ['t:2030-01-18', 'Folded away until it starts'],
  ['rem:14:00', 'Reminder time. rem:off for none'],
  ['rec:+1w', 'Repeats weekly from its due date. Also d, b (weekdays), m and y'],
  ['rec:3d', 'Repeats 3 days after it is done'],
  ['on:mon,thu', 'The days of a repeat. Also on:31, on:2tue and on:lastfri'],
  ['until:2030-06-30', 'When a repeat ends'],
  ['h:1', 'Hidden'],
  ['**bold** *italic*', 'Markdown, with `code` and [links](…)'],
  ['every friday 4pm', 'Dates in words are offered above the field. Tap to take one'],
];

const GESTURES: Entry[] = [
  ['Tap the ring', 'Tick or untick'],
  ['Tap a row', 'Edit its line'],
  ['Hold a row', 'Task detail. With a mouse, right-click'],
  ['Swipe right', 'Today, tomorrow or a date'],
  ['Swipe left', 'Priority or delete'],
  ['Tap a name', 'Filter by it'],
  ['Hold a filter', 'Leave its tasks out, or rename it'],
  ['Tap the title', 'Saved views and lists'],
];

const SEARCH: Entry[] = [
  ['-@someday', 'Lines without it. Any term can take a minus'],
  ['"call sam"', 'Exactly that text'],
  ['@home or @errands', 'Either'],
  ['pri:A-C', 'By priority. Also pri:A and pri:none'],
  ['due:7d', 'Due within 7 days. Also due:today, due:fri, due:overdue and due:none'],
  ['no:project', 'Unfiled. Also no:context'],
];

const KEY_NAMES: Record<string, string> = { ' ': 'Space', ArrowDown: '↓', ArrowUp: '↑' };

const KEYS: Entry[] = [
  ...Object.values(SHORTCUTS).map(({ keys, help }): Entry => [
    keys.map((key) => KEY_NAMES[key] ?? key.replace('+z', '+Z')).join('  '),
    help,
  ]),
  ['Escape', 'Close, or cancel an edit'],
  ['Tab', 'Take a suggestion'],
];

function Topic({ title, entries, isData }: { title: string; entries: Entry[]; isData?: boolean }) {
  return (
    <>
      <SectionTitle title={title} />
      {entries.map(([what, meaning], index) => (
        <CardSlice key={what} first={index === 0} last={index === entries.length - 1} dividerInset={14}>
          <View style={styles.entry}>
            <Label kind={isData ? 'data' : 'choice'} style={styles.what}>
              {what}
            </Label>
            <Label kind="small" tone="second" style={styles.meaning}>
              {meaning}
            </Label>
          </View>
        </CardSlice>
      ))}
    </>
  );
}

export function HelpScreen({ navigation }: PageProps<'Help'>) {
  const keys = Platform.OS === 'web' && <Topic isData title="Keyboard" entries={KEYS} />;
  return (
    <Screen>
      <TitleBar title="Help" onBack={navigation.goBack} />
      <ScreenScroll readOnly>
        {input.hasMouse() && keys}
        <Topic isData title="Writing a task" entries={SYNTAX} />
        <Topic title="Gestures" entries={GESTURES} />
        <Topic isData title="Searching" entries={SEARCH} />
        {!input.hasMouse() && keys}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, paddingVertical: 9, paddingHorizontal: 14 },
  what: { width: textWidth(136), maxWidth: '100%' },
  meaning: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(110) },
});
