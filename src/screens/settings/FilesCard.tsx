import { StyleSheet } from 'react-native';
import { changeFolder } from '../../data/folderActions';
import { useArchive, useVersions } from '../../data/otherFiles';
import { useSaveStatus } from '../../data/saveStatus';
import { useTaskList } from '../../data/taskList';
import { exportFile, importFile } from '../../data/transferActions';
import { folders } from '../../device/folders';
import { DownloadIcon, FolderIcon, HistoryIcon, ShareIcon } from '../../icons/glyphs';
import { plural } from '../../todotxt/display/labels';
import { TextButton } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { useInView } from '../../ui/Screen';
import { usePages } from '../routes';

export function FilesCard() {
  const pages = usePages();
  const status = useSaveStatus();
  const taskCount = useTaskList((state) => state.tasks.length);
  const archived = useArchive(useInView()).data?.lines;
  const versions = useVersions().data;
  return (
    <RowCard>
      <FieldRow icon={FolderIcon} label="Folder" note={status.text}>
        {folders.canPick && (
          <TextButton
            label="Change"
            aria-label="Change folder"
            onPress={changeFolder}
            style={styles.change}
          />
        )}
      </FieldRow>
      <FieldRow
        icon={HistoryIcon}
        label="Earlier versions"
        value={versions && String(versions.length)}
        onPress={() => pages.navigate('Versions')}
      />
      <FieldRow
        icon={ShareIcon}
        label="Export todo.txt"
        aria-label="Export todo.txt"
        value={plural(taskCount, 'task')}
        onPress={() => exportFile('todo')}
      />
      <FieldRow
        icon={ShareIcon}
        label="Export done.txt"
        aria-label="Export done.txt"
        value={archived && plural(archived.length, 'task')}
        onPress={() => exportFile('done')}
      />
      <FieldRow icon={DownloadIcon} label="Import tasks from a file" onPress={importFile} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  change: { marginHorizontal: -8 },
});
