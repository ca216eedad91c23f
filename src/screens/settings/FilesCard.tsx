import { StyleSheet } from 'react-native';
import { changeFolder } from '../../data/actions/folderActions';
import { exportFile, importFile } from '../../data/actions/importExport';
import { addList } from '../../data/actions/listActions';
import { useVersions } from '../../data/fileQueries';
import { useCurrentList, useListStates } from '../../data/listStates';
import { useSaveStatus } from '../../data/saveStatus';
import { folders } from '../../device/folders';
import {
  DownloadIcon,
  FilesIcon,
  FolderIcon,
  GitMergeIcon,
  HistoryIcon,
  PlusIcon,
  ShareIcon,
  UndoIcon,
} from '../../icons/glyphs';
import { plural } from '../../lib/text';
import type { Tail } from '../../saving/files/archiveFile';
import { linesOf } from '../../saving/files/fileText';
import type { FileKind } from '../../saving/files/listNames';
import { TextButton } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { copyName } from '../CopiesScreen';
import { usePages } from '../routes';

/** Only the end of a large archive is ever read unasked, so its size has to do for a count. */
function sizeOfArchive({ from, text }: Tail): string {
  const bytes = from + text.length;
  if (!from) return plural(linesOf(text).length, 'task');
  return bytes < 1e6 ? `${Math.round(bytes / 1000)} KB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

export function FilesCard() {
  const pages = usePages();
  const status = useSaveStatus();
  const { record, lines, archiveTail, copies } = useCurrentList((list) => list);
  const listCount = useListStates(({ all }) => all.length);
  const exportLabel = (kind: FileKind) =>
    `Export ${record[kind]?.name.replace(/^(todo|done)\.txt$/i, `${kind}.txt`)}`;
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
      {listCount > 1 && (
        <FieldRow
          icon={FilesIcon}
          label="Lists"
          aria-label="Lists"
          value={String(listCount)}
          onPress={() => pages.navigate('Lists')}
        />
      )}
      <FieldRow icon={PlusIcon} label="Add a list" onPress={addList} />
      <FieldRow icon={UndoIcon} label="Recent changes" onPress={() => pages.navigate('Changes')} />
      <FieldRow
        icon={HistoryIcon}
        label="Earlier versions"
        value={versions && String(versions.length)}
        onPress={() => pages.navigate('Versions')}
      />
      {copies.map((copy) => (
        <FieldRow
          key={copy.key + copy.name}
          icon={GitMergeIcon}
          label="Conflict copy"
          note={copyName(copy)}
          onPress={() => pages.navigate('Copies', { key: copy.key })}
        />
      ))}
      <FieldRow
        icon={ShareIcon}
        label={exportLabel('todo')}
        aria-label={exportLabel('todo')}
        value={plural(lines.length, 'task')}
        onPress={() => exportFile('todo')}
      />
      {record.done && (
        <FieldRow
          icon={ShareIcon}
          label={exportLabel('done')}
          aria-label={exportLabel('done')}
          value={archiveTail ? sizeOfArchive(archiveTail) : undefined}
          onPress={() => exportFile('done')}
        />
      )}
      <FieldRow icon={DownloadIcon} label="Import tasks from a file" onPress={importFile} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  change: { marginHorizontal: -8 },
});
