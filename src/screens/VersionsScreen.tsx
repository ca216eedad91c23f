import { Reading } from '../components/Reading';
import { CardList } from '../components/list/CardList';
import { listItems } from '../components/list/listItems';
import { useVersions } from '../data/fileQueries';
import { useCurrentListLabel } from '../data/listStates';
import { HistoryIcon } from '../icons/glyphs';
import { plural } from '../lib/text';
import { DAYS_KEPT } from '../saving/journal/versions';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/FieldRow';
import { Screen, TitleBar } from '../ui/Screen';
import type { PageProps } from './routes';
import { Intro } from './recovery/Intro';
import { REASONS, useMomentOf } from './recovery/versionWords';

const WHAT_IS_KEPT = `The list is copied once a day, and before anything replaces its lines. Copies stay on this device for ${DAYS_KEPT} days.`;

export function VersionsScreen({ navigation }: PageProps<'Versions'>) {
  const { data, error } = useVersions();
  const listName = useCurrentListLabel();
  const momentOf = useMomentOf();
  const lines = data?.map((version, id) => ({ ...version, id }));
  return (
    <Screen>
      <TitleBar title="Earlier versions" note={listName} onBack={navigation.goBack} />
      {!lines && <Reading error={error} />}
      {lines?.length === 0 && (
        <EmptyState icon={HistoryIcon} title="No earlier versions yet" text={WHAT_IS_KEPT} />
      )}
      {!!lines?.length && (
        <CardList
          header={<Intro>{WHAT_IS_KEPT}</Intro>}
          items={listItems([{ key: '', title: '', lines }])}
          renderLine={(version) => (
            <FieldRow
              icon={HistoryIcon}
              label={momentOf(version)}
              note={REASONS[version.reason]}
              value={version.reason === 'damaged' ? undefined : plural(version.taskCount, 'task')}
              onPress={() => navigation.navigate('Version', { name: version.name })}
            />
          )}
        />
      )}
    </Screen>
  );
}
