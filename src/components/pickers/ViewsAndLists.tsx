/** The title's menu. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addList } from '../../data/actions/listActions';
import { useArranged } from '../../data/arrangedTasks';
import { useCalendar } from '../../data/calendar';
import { listLabel, listWithId, useListStates } from '../../data/listStates';
import { statusLine } from '../../data/saveStatus';
import { askForText, closeSheet, openSheet } from '../../data/sheets';
import { type SavedView, changeView, deleteView, swapViews } from '../../data/stored/savedViews';
import { showList, showView, tasksUnderView, useViewsOnOffer } from '../../data/tabView';
import {
  ChevronDownIcon,
  ChevronUpIcon,
  FunnelIcon,
  ListTodoIcon,
  PencilIcon,
  PlusIcon,
  TrashIcon,
} from '../../icons/glyphs';
import { LAYOUT, ROW_INSET } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { findTasks, queryText } from '../../todotxt/views/query';
import { countActive } from '../../todotxt/views/sections';
import type { TabId } from '../../todotxt/views/tabs';
import { IconButton } from '../../ui/Button';
import { FieldRow } from '../../ui/FieldRow';
import { Label } from '../../ui/Label';
import { SectionTitle } from '../../ui/SectionTitle';
import { shieldTaps } from '../../ui/underTheFinger';
import { listIcon } from '../listIcon';
import { viewNameFault } from './SaveViewForm';

const closingSheet = (run: () => void) => () => {
  closeSheet();
  run();
};

function ViewEditor({ view, above, below }: { view: SavedView; above?: SavedView; below?: SavedView }) {
  const { name } = view;
  const rename = () =>
    askForText({
      title: `Rename ${name}`,
      label: 'View name',
      initial: name,
      submit: 'Rename',
      faultOf: (typed) => viewNameFault(typed, view),
      onSubmit: (typed) => changeView(view.id, { name: typed.trim() }),
    });
  const swapWith = (other?: SavedView) => () => {
    if (other) swapViews(view, other);
    shieldTaps();
  };
  return (
    <View style={[LAYOUT.row, styles.editor]}>
      <Label numberOfLines={1} style={LAYOUT.fill}>
        {name}
      </Label>
      <IconButton
        tone="second"
        label={`Move ${name} up`}
        icon={ChevronUpIcon}
        disabled={!above}
        onPress={swapWith(above)}
      />
      <IconButton
        tone="second"
        label={`Move ${name} down`}
        icon={ChevronDownIcon}
        disabled={!below}
        onPress={swapWith(below)}
      />
      <IconButton tone="second" label={`Rename ${name}`} icon={PencilIcon} size={18} onPress={rename} />
      <IconButton
        tone="danger"
        label={`Delete ${name}`}
        icon={TrashIcon}
        size={18}
        onPress={closingSheet(() => deleteView(view))}
      />
    </View>
  );
}

export function ViewsAndLists({ tab, viewId }: { tab: TabId | 'archive'; viewId?: string }) {
  const { accentTint } = usePalette();
  const { today, region } = useCalendar();
  const [isEditing, setIsEditing] = useState(false);
  const views = useViewsOnOffer();
  const { lists, current, currentId } = useArranged();
  const states = useListStates(({ all }) => all);
  const chosenIf = (isChosen: boolean) =>
    isChosen && ({ tone: 'accent', style: { backgroundColor: accentTint }, 'aria-current': true } as const);
  const countOf = (tasks: readonly TaskLine[]) => String(countActive(tasks, today));
  const editAction = {
    label: isEditing ? 'Done' : 'Edit',
    'aria-label': isEditing ? 'Done' : 'Edit views',
    onPress: () => setIsEditing(!isEditing),
  };

  return (
    <>
      <SectionTitle title="Views" action={views.length ? editAction : undefined} />
      <FieldRow
        icon={ListTodoIcon}
        label="All tasks"
        aria-label="All tasks"
        value={countOf(current)}
        {...chosenIf(tab === 'tasks' && !viewId)}
        onPress={closingSheet(showView)}
      />
      {views.map((view, index) =>
        isEditing ? (
          <ViewEditor key={view.id} view={view} above={views[index - 1]} below={views[index + 1]} />
        ) : (
          <FieldRow
            key={view.id}
            icon={FunnelIcon}
            label={view.name}
            aria-label={view.name}
            note={[queryText(view), lists.length > 1 && (listWithId(view.listId ?? '')?.name ?? 'all lists')]
              .filter(Boolean)
              .join(' · ')}
            value={countOf(findTasks(tasksUnderView(lists, view), view, today))}
            {...chosenIf(view.id === viewId)}
            onPress={closingSheet(() => showView(view))}
          />
        ),
      )}
      {tab === 'tasks' && (
        <FieldRow
          icon={PlusIcon}
          tone="accent"
          label="Save view"
          onPress={() => openSheet({ kind: 'saveView', viewId })}
        />
      )}

      <SectionTitle title="Lists" />
      {states.map((state) => {
        const list = listWithId(state.record.id);
        return (
          list && (
            <FieldRow
              key={list.id}
              icon={listIcon(state)}
              label={list.name}
              aria-label={listLabel(list)}
              note={statusLine(state, region)}
              value={countOf(state.lines)}
              {...chosenIf(list.id === currentId)}
              onPress={closingSheet(() => showList(list))}
            />
          )
        );
      })}
      <FieldRow icon={PlusIcon} tone="accent" label="Add a list" onPress={closingSheet(addList)} />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { minHeight: 52, paddingLeft: ROW_INSET, paddingRight: 6 },
});
