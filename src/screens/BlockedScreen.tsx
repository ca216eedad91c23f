import { createNewFile, openFolder, reconnect } from '../data/folderActions';
import { asFileError, explain } from '../data/problems';
import { useTaskList } from '../data/taskList';
import { folders } from '../device/folders';
import { FolderXIcon } from '../icons/glyphs';
import { changesBetween } from '../saving/merge/changes';
import { LAYOUT } from '../theme/layout';
import { plural } from '../todotxt/display/labels';
import { Button, TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Label } from '../ui/Label';
import { Screen } from '../ui/Screen';

/** Covers everything while todo.txt cannot be read. */
export function BlockedScreen({ error }: { error: unknown }) {
  const { folder, tasks, savedTasks } = useTaskList();
  const { cause, advice } = explain(error);
  const unsaved = changesBetween(savedTasks, tasks).length;
  const oneTap = asFileError(error).problem === 'needsPermission';
  const kept = unsaved
    ? ` ${plural(unsaved, 'unsaved edit')} will be saved as soon as the file is back.`
    : '';
  return (
    <Screen>
      <EmptyState icon={FolderXIcon} tone="warning" title={cause} text={advice + kept}>
        {oneTap && <Button solid label="Reconnect" onPress={reconnect} />}
        {folders.canPick && <Button solid={!oneTap} label="Locate file" onPress={openFolder} />}
        <Button label="Create new" onPress={createNewFile} />
        {!oneTap && <TextButton label="Try again" tone="second" onPress={reconnect} />}
        <Label kind="chip" tone="quiet" style={LAYOUT.centredText}>{`Folder: ${folder?.label}`}</Label>
      </EmptyState>
    </Screen>
  );
}
