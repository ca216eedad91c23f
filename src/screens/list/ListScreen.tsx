import { type ReactNode, useEffect, useState } from 'react';
import { Reading } from '../../components/Reading';
import { CaptureField } from '../../components/editor/CaptureField';
import { FilterStrip } from '../../components/list/FilterPills';
import { TaskSections } from '../../components/list/TaskSections';
import { focusCapture } from '../../data/capture';
import { type TabId, setFilters } from '../../data/settings';
import { useTaskList } from '../../data/taskList';
import { input } from '../../device/input';
import { useIsWide } from '../../theme/layout';
import type { Section } from '../../todotxt/views/sections';
import { Screen, useInView } from '../../ui/Screen';
import type { Action } from '../../ui/SectionTitle';
import { useAfterPaint } from '../../ui/afterPaint';
import { NoMatches } from './NoMatches';
import { Notices } from './Notices';
import { TabHeader } from './TabHeader';
import { useSections } from './useSections';

const MOST_FILTER_PILLS = 24;

interface Props {
  list: TabId;
  title: string;
  note: string;
  empty: ReactNode;
  actionFor(section: Section): Action | undefined;
}

function Rows({
  list,
  query,
  onQuery,
  empty,
  actionFor,
}: Omit<Props, 'title' | 'note'> & { query: string; onQuery(query: string): void }) {
  const { filtered, ...arranged } = useSections(list, query);
  const showAll = () => {
    onQuery('');
    setFilters(list, []);
  };
  return (
    <TaskSections
      {...arranged}
      list={list}
      searching={!!query}
      actionFor={actionFor}
      empty={query || filtered ? <NoMatches query={query} onShowAll={showAll} /> : empty}
    />
  );
}

/** Tasks and Today are both this. */
export function ListScreen({ list, title, note, empty, actionFor }: Props) {
  const inView = useInView();
  const wide = useIsWide();
  const loaded = useTaskList((state) => state.loaded);
  const [typed, setTyped] = useState('');
  const query = useAfterPaint(typed.trim());

  useEffect(() => (inView ? input.onKeys({ n: () => focusCapture(list) }) : undefined), [inView, list]);

  return (
    <Screen kind="tab" footer={<CaptureField list={list} />}>
      <TabHeader title={title} note={note} list={list} query={typed} onQuery={setTyped} />
      {loaded ? (
        <>
          <Notices />
          <FilterStrip list={list} most={list === 'tasks' && !wide ? MOST_FILTER_PILLS : 0} />
          <Rows list={list} query={query} onQuery={setTyped} empty={empty} actionFor={actionFor} />
        </>
      ) : (
        <Reading />
      )}
    </Screen>
  );
}
