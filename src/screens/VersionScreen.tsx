import { Reading } from '../components/Reading';
import { exportDamagedVersion } from '../data/actions/importExport';
import { restoreVersion } from '../data/actions/recoveryActions';
import { useVersionText } from '../data/fileQueries';
import { useIsLoaded } from '../data/listStates';
import { showTab } from '../data/navigation';
import { TriangleAlertIcon } from '../icons/glyphs';
import { linesOf } from '../saving/files/fileText';
import { versionNamed } from '../saving/journal/versions';
import { LAYOUT } from '../theme/layout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenActions, TitleBar } from '../ui/Screen';
import { Comparison } from './recovery/Comparison';
import { Intro } from './recovery/Intro';
import { useMomentOf } from './recovery/versionWords';
import type { PageProps } from './routes';

export function VersionScreen({ route, navigation }: PageProps<'Version'>) {
  const { data: text, error } = useVersionText(route.params.name);
  const version = versionNamed(route.params.name);
  const momentOf = useMomentOf();
  const isDamaged = version?.reason === 'damaged';
  const isRead = useIsLoaded() && text !== undefined;

  const restore = () => restoreVersion(linesOf(text ?? '')).then(() => showTab('Tasks'));
  const actions = isRead && (
    <ScreenActions>
      <Button
        solid
        label={isDamaged ? 'Export this file' : 'Restore this version'}
        style={LAYOUT.grow}
        onPress={isDamaged ? () => exportDamagedVersion(text) : restore}
      />
    </ScreenActions>
  );
  return (
    <Screen footer={actions}>
      <TitleBar title="Version" note={version ? momentOf(version) : ''} onBack={navigation.goBack} />
      {!isRead && <Reading error={error} />}
      {isRead && isDamaged && (
        <EmptyState
          icon={TriangleAlertIcon}
          tone="warning"
          title="A damaged file"
          text="It could not be read as text, and was kept byte for byte before a restore replaced it."
        />
      )}
      {isRead && !isDamaged && (
        <Comparison
          canAdd
          text={text}
          header={
            <Intro>Add single lines, or replace your list with this version. Either can be undone.</Intro>
          }
        />
      )}
    </Screen>
  );
}
