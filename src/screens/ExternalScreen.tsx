import { StyleSheet, View } from 'react-native';
import { useOtherVersion } from '../data/otherFiles';
import { explain } from '../data/problems';
import { addLines, dismissMerge } from '../data/recoveryActions';
import { dismiss } from '../data/settings';
import { useTaskList } from '../data/taskList';
import { subtract } from '../lib/collections';
import { isConflictCopy } from '../saving/files/taskFile';
import { LAYOUT } from '../theme/layout';
import { plural } from '../todotxt/display/labels';
import { rawsOf } from '../todotxt/line/taskLine';
import { Button } from '../ui/Button';
import { Screen, ScreenActions, TitleBar } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import type { PageProps } from './routes';
import { Comparison } from './versions/Comparison';
import { ConflictCard } from './versions/ConflictCard';
import { Intro } from './versions/Intro';

// The rest move up as these are settled.
const CONFLICTS_AT_ONCE = 20;

export function ExternalScreen({ route, navigation }: PageProps<'External'>) {
  const name = route.params?.name ?? '';
  const { data: raws, error } = useOtherVersion(name);
  const { tasks, notices } = useTaskList();
  const isCopy = isConflictCopy(name);
  const conflicts = isCopy ? [] : notices.conflicts;
  const lacking = isCopy && raws ? subtract(raws, rawsOf(tasks)) : [];

  let intro = isCopy
    ? `${name} was left by your sync tool. Plaindue never changes or deletes it.`
    : 'todo.txt was changed elsewhere while you had edits to save. Both were merged.';
  if (error && name) intro += ` ${explain(error).cause}.`;

  const finish = () => {
    if (isCopy) dismiss(name);
    else dismissMerge();
    navigation.goBack();
  };
  const actions = (
    <ScreenActions>
      {lacking.length > 0 && (
        <Button
          label={`Add ${plural(lacking.length, 'line')}`}
          onPress={() => addLines(lacking)}
          style={LAYOUT.grow}
        />
      )}
      <Button solid label="Done" onPress={finish} style={LAYOUT.grow} />
    </ScreenActions>
  );
  const header = (
    <>
      <Intro>{intro}</Intro>
      {conflicts.length > 0 && (
        <SectionTitle title="Changed on both sides" tone="warning" count={conflicts.length} />
      )}
      <View style={styles.conflicts}>
        {conflicts.slice(0, CONFLICTS_AT_ONCE).map((conflict, index) => (
          <ConflictCard key={index} conflict={conflict} />
        ))}
      </View>
    </>
  );
  return (
    <Screen footer={actions}>
      <TitleBar title={isCopy ? 'Conflict copy' : 'External version'} onBack={navigation.goBack} />
      <Comparison raws={raws} header={header} onAdd={isCopy ? (raw) => addLines([raw]) : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  conflicts: { gap: 8 },
});
