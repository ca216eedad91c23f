import { StyleSheet, View } from 'react-native';
import { createNewFile, locateFile, reconnect } from '../data/actions/folderActions';
import { exportFile } from '../data/actions/importExport';
import { keepWorking } from '../data/blocking';
import { listLabel, listWithId, useCurrentList, useListStates } from '../data/listStates';
import { navigationRef } from '../data/navigation';
import { explain } from '../data/problems';
import { countUnsaved, isInTrouble } from '../data/saveStatus';
import { showList } from '../data/tabView';
import { folders } from '../device/folders';
import { FolderXIcon } from '../icons/glyphs';
import { plural } from '../lib/text';
import type { FileError } from '../saving/files/fileAccess';
import { LAYOUT } from '../theme/layout';
import { Button, TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Label } from '../ui/Label';
import { Screen } from '../ui/Screen';
import { safetyOf } from './list/bannerContent';

/** Covers everything while the current list's file cannot be read. */
export function BlockedScreen({ error }: { error: FileError }) {
  const list = useCurrentList((state) => state);
  const { cause, advice } = explain(error);
  const unsaved = countUnsaved(list);
  const oneTap = error.problem === 'needsPermission';
  const waiting = `${plural(unsaved, 'unsaved edit')} will be saved as soon as the file is back.`;
  const text = [advice, unsaved && waiting, unsaved && !list.isJournaled && safetyOf(list)]
    .filter(Boolean)
    .join(' ');
  const otherId = useListStates(({ all }) => all.find((each) => !isInTrouble(each))?.record.id);
  const other = listWithId(otherId ?? '');
  const showVersions = () => {
    keepWorking(error);
    navigationRef.navigate('Versions');
  };
  return (
    <Screen>
      <EmptyState icon={FolderXIcon} tone="warning" title={cause} text={text}>
        {oneTap && <Button solid label="Reconnect" onPress={reconnect} />}
        {folders.canPick && <Button solid={!oneTap} label="Locate file" onPress={locateFile} />}
        <Button label="Create new" onPress={createNewFile} />
        <Button label="Keep working" onPress={() => keepWorking(error)} />
        <View style={styles.others}>
          {other && <TextButton small label={`Open ${listLabel(other)}`} onPress={() => showList(other)} />}
          <TextButton small label="Earlier versions" onPress={showVersions} />
          {list.lines.length > 0 && (
            <TextButton small label={`Export ${list.record.todo.name}`} onPress={() => exportFile('todo')} />
          )}
          {!oneTap && <TextButton small label="Try again" onPress={reconnect} />}
        </View>
        <Label
          kind="chip"
          tone="quiet"
          style={LAYOUT.centredText}
        >{`Folder: ${listWithId(list.record.id)?.folders.todo.label}`}</Label>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
