import { exportFile, shareErrorLog } from '../data/actions/importExport';
import { openLists } from '../data/services';
import { closeSheet } from '../data/sheets';
import { useCaptureDrafts } from '../data/stored/captureDrafts';
import { useSearch } from '../data/tabView';
import { reloadApp } from '../device/frame';
import { TriangleAlertIcon } from '../icons/glyphs';
import { Button, TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Shown in place of screens that have thrown. It leans on as little of the app as it can. */
export function CrashScreen({ onRetry }: { onRetry(): void }) {
  const discardDrafts = () => {
    for (const { draft } of openLists.lists) draft.close();
    useCaptureDrafts.setState({ byList: {} });
    useSearch.setState(useSearch.getInitialState());
    closeSheet();
    onRetry();
  };
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="warning"
        title="Something went wrong"
        text="This has not changed your files. If it comes back after reloading, discard what you were typing."
      >
        <Button solid label="Reload" onPress={reloadApp} />
        <Button label="Discard drafts" onPress={discardDrafts} />
        {openLists.lists.map((list) => (
          <Button key={list.id} label={`Export ${list.name}`} onPress={() => exportFile('todo', list)} />
        ))}
        <TextButton small label="Share the error log" onPress={shareErrorLog} />
      </EmptyState>
    </Screen>
  );
}
