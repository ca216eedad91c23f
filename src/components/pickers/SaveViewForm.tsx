import { useState } from 'react';
import { useCurrentList, useListStates } from '../../data/listStates';
import { type SavedView, useSavedViews } from '../../data/stored/savedViews';
import { saveAsView, useSavedView } from '../../data/tabView';
import { Choices } from '../../ui/Pill';
import { PromptForm } from './PromptForm';

const LONGEST_NAME = 40;

export function viewNameFault(typed: string, own?: SavedView): string | null {
  const name = typed.trim();
  if (!name || name.length > LONGEST_NAME) return `Enter a name of up to ${LONGEST_NAME} characters`;
  return useSavedViews.getState().views.some((view) => view !== own && view.name === name)
    ? 'Another view has that name'
    : null;
}

export function SaveViewForm({ viewId }: { viewId?: string }) {
  const under = useSavedView(viewId);
  const hasSeveralLists = useListStates(({ all }) => all.length > 1);
  const listName = useCurrentList(({ record }) => record.todo.name);
  const [coversAll, setCoversAll] = useState(under?.listId === null);
  return (
    <PromptForm
      message="A view keeps the search, filters, sort and grouping that Tasks has now."
      label="View name"
      initial=""
      submit="Save"
      faultOf={viewNameFault}
      onSubmit={(name) => saveAsView(name.trim(), under, coversAll)}
    >
      {hasSeveralLists && (
        <Choices
          label="Covers"
          options={[
            [false, listName],
            [true, 'All lists'],
          ]}
          value={coversAll}
          onChoose={(all) => setCoversAll(all)}
        />
      )}
    </PromptForm>
  );
}
