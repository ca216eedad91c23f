import { Reading } from '../components/Reading';
import { useOtherVersion } from '../data/otherFiles';
import { restoreVersion } from '../data/recoveryActions';
import { versionNamed } from '../saving/journal/versions';
import { LAYOUT } from '../theme/layout';
import { Button } from '../ui/Button';
import { Screen, ScreenActions, TitleBar } from '../ui/Screen';
import type { PageProps } from './routes';
import { Comparison } from './versions/Comparison';
import { Intro } from './versions/Intro';
import { useMomentOf } from './versions/versionWords';

export function VersionScreen({ route, navigation }: PageProps<'Version'>) {
  const { data: raws, error } = useOtherVersion(route.params.name);
  const version = versionNamed(route.params.name);
  const momentOf = useMomentOf();

  const actions = raws && (
    <ScreenActions>
      <Button
        solid
        label="Restore this version"
        style={LAYOUT.grow}
        onPress={() => restoreVersion(raws).then(() => navigation.popTo('Home', { screen: 'Tasks' }))}
      />
    </ScreenActions>
  );
  return (
    <Screen footer={actions}>
      <TitleBar title="Version" note={version ? momentOf(version) : ''} onBack={navigation.goBack} />
      {raws ? (
        <Comparison
          raws={raws}
          header={<Intro>Restoring replaces your list with this version. You can undo it.</Intro>}
        />
      ) : (
        <Reading error={error} />
      )}
    </Screen>
  );
}
