import { StyleSheet, View } from 'react-native';
import { dismissMerge } from '../data/actions/recoveryActions';
import { useVersionText } from '../data/fileQueries';
import { useCurrentList } from '../data/listStates';
import { LAYOUT } from '../theme/layout';
import { Button } from '../ui/Button';
import { Screen, ScreenActions, TitleBar } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { Comparison } from './recovery/Comparison';
import { DisputeCard } from './recovery/DisputeCard';
import { Intro } from './recovery/Intro';
import type { PageProps } from './routes';

// The rest move up as these are settled.
const DISPUTES_AT_ONCE = 20;

export function ExternalScreen({ navigation }: PageProps<'External'>) {
  const { external, disputes } = useCurrentList(({ notices }) => notices);
  const name = useCurrentList(({ record }) => record.todo.name);
  const { data: text } = useVersionText(external ?? '');

  const finish = () => {
    dismissMerge();
    navigation.goBack();
  };
  const actions = (
    <ScreenActions>
      <Button solid label="Done" onPress={finish} style={LAYOUT.grow} />
    </ScreenActions>
  );
  const header = (
    <>
      <Intro>{`${name} was changed elsewhere while you had edits to save. Both were merged, and any line that lost stays in Recent changes.`}</Intro>
      {disputes.length > 0 && (
        <SectionTitle title="Changed on both sides" tone="warning" count={disputes.length} />
      )}
      <View style={styles.disputes}>
        {disputes.slice(0, DISPUTES_AT_ONCE).map((dispute, index) => (
          <DisputeCard key={index} dispute={dispute} />
        ))}
      </View>
    </>
  );
  return (
    <Screen footer={actions}>
      <TitleBar title="External version" onBack={navigation.goBack} />
      <Comparison text={external ? text : undefined} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  disputes: { gap: 8 },
});
