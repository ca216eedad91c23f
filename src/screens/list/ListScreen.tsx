import { type ReactNode, useEffect, useState } from 'react';
import { Reading } from '../../components/Reading';
import { CaptureField } from '../../components/editor/CaptureField';
import { FilterStrip } from '../../components/list/FilterPills';
import { type AgendaScrolling, TaskSections } from '../../components/list/TaskSections';
import { useArranged } from '../../data/arrangedTasks';
import { useDraft } from '../../data/editing';
import { useCurrentListId, useIsLoaded } from '../../data/listStates';
import { useIsSelecting } from '../../data/selection';
import { openSheet } from '../../data/sheets';
import { useShortcuts } from '../../data/shortcuts';
import { useCaptureDrafts } from '../../data/stored/captureDrafts';
import { countedIn, useSearch } from '../../data/tabView';
import { useIsWide } from '../../theme/layout';
import type { Day } from '../../todotxt/dates/days';
import { nameKey } from '../../todotxt/line/names';
import type { AgendaLine } from '../../todotxt/views/agenda';
import { soleNames } from '../../todotxt/views/query';
import type { Section } from '../../todotxt/views/sections';
import { Screen } from '../../ui/Screen';
import { type Action, SectionTitle } from '../../ui/SectionTitle';
import { showToast } from '../../ui/toast';
import { Banners } from './Banners';
import { HiddenByFilters, NoMatches } from './NoMatches';
import { QueryTerms } from './QueryTerms';
import { SelectionBar, SelectionHeader } from './SelectionBar';
import { TabHeader } from './TabHeader';
import { WithCalendar } from './WithCalendar';
import { taskShortcuts } from './taskShortcuts';
import type { TabContent } from './useTabContent';

const MOST_FILTER_PILLS = 24;

interface Props {
  content: TabContent;
  sections: readonly Section<AgendaLine>[];
  title: string;
  /** Beside the title, unless a search or filter has a count to give. */
  note?: string;
  /** The day that a task added here is due. */
  day?: Day;
  empty: ReactNode;
  actionFor?(section: Section): Action | undefined;
  /** For Upcoming. */
  calendar?: ReactNode;
  agenda?: AgendaScrolling;
}

/** Tasks, Today and Upcoming are all this. */
export function ListScreen({
  content,
  sections,
  title,
  note,
  day,
  empty,
  actionFor,
  calendar,
  agenda,
}: Props) {
  const { tab, view, query, filters, tasks, found, isNarrowed, arrangement, today } = content;
  const wide = useIsWide();
  const loaded = useIsLoaded();
  const listId = useCurrentListId();
  const isSelecting = useIsSelecting();
  const isSearching = useSearch((search) => search[tab] !== null);
  const editedId = useDraft(({ draft }) => (draft?.place === tab ? draft.taskId : null));
  const isEditing = editedId !== null;
  const newest = useArranged((arranged) =>
    arranged.newest === null ? undefined : arranged.current.findLast(({ id }) => id === arranged.newest),
  );
  const [isCramped, setIsCramped] = useState(false);
  const makesWay = useCaptureDrafts(({ byList }) => isCramped && (isEditing || !!byList[listId]?.typed.text));
  useShortcuts(taskShortcuts(tab));

  // An earlier toast would cover the editor's buttons, with Undo where Done is.
  useEffect(() => {
    if (isCramped && editedId !== null) showToast(null);
  }, [isCramped, editedId]);

  const names = soleNames(view, { query, filters });
  const total = countedIn(tab, tasks, today).length;
  const count = isNarrowed ? `${countedIn(tab, found, today).length} of ${total}` : undefined;
  const saveView =
    tab === 'tasks'
      ? { label: 'Save view', onPress: () => openSheet({ kind: 'saveView', viewId: view?.id }) }
      : undefined;

  let footer: ReactNode = (
    <>
      {isSearching && <QueryTerms tab={tab} />}
      {!(isSearching && isCramped) && <CaptureField tab={tab} view={view} day={day} names={names} />}
    </>
  );
  if (isSelecting) footer = <SelectionBar sections={sections} />;

  const list = (
    <>
      {!makesWay && <FilterStrip tab={tab} view={view} most={wide || calendar ? 0 : MOST_FILTER_PILLS} />}
      <TaskSections
        tab={tab}
        view={view}
        sections={sections}
        arrangement={JSON.stringify([listId, view?.id, arrangement, query, filters])}
        searching={!!query}
        implied={names.map(nameKey)}
        newest={newest}
        actionFor={actionFor}
        agenda={agenda}
        header={isSearching && count ? <SectionTitle title={count} action={saveView} /> : undefined}
        footer={query && filters.length ? <HiddenByFilters content={content} /> : undefined}
        empty={isNarrowed ? <NoMatches content={content} /> : empty}
      />
    </>
  );

  return (
    <Screen kind="tab" footer={!(makesWay && isEditing) && footer} onCramped={setIsCramped}>
      {isSelecting ? (
        <SelectionHeader sections={sections} />
      ) : (
        <TabHeader
          tab={tab}
          viewId={view?.id}
          title={title}
          note={loaded ? (count ?? note ?? String(total)) : ''}
        />
      )}
      {loaded ? (
        <>
          {!makesWay && <Banners coversOtherLists={tab !== 'tasks'} />}
          {calendar ? <WithCalendar calendar={!isCramped && !query && calendar}>{list}</WithCalendar> : list}
        </>
      ) : (
        <Reading />
      )}
    </Screen>
  );
}
