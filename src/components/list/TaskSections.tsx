import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { sayWhereItWent } from '../../data/capture';
import { finishEditing, finishEditingFirst, useEditing } from '../../data/editing';
import { type TabId, flipSection, useSettings } from '../../data/settings';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { OVERDUE, type Section, startsFolded } from '../../todotxt/views/sections';
import { useInView } from '../../ui/Screen';
import { type Action, SectionTitle } from '../../ui/SectionTitle';
import { InlineEditor } from '../editor/InlineEditor';
import { CardList } from './CardList';
import { TaskLineRow } from './TaskLineRow';
import { type ListItem, listItems } from './listItems';
import { useRowInView } from './useRowInView';

interface Props {
  list: TabId;
  sections: readonly Section[];
  /** Changes when the user asks for another arrangement, which starts from the top. */
  arrangement: string;
  /** A search looks inside folded sections too. */
  searching: boolean;
  /** The task that was just added, once the sections have caught up with it. */
  newest: TaskLine | undefined;
  actionFor(section: Section): Action | undefined;
  empty: ReactNode;
}

type Item = ListItem<TaskLine>;

function rowOf(items: Item[], id: number, section?: string): number {
  const exact = items.findIndex((item) => item.line?.id === id && item.section.key === section);
  return exact >= 0 ? exact : items.findIndex(({ line }) => line?.id === id);
}

const afterEditing = (action: Action | undefined) =>
  action && {
    ...action,
    onPress() {
      finishEditingFirst();
      action.onPress();
    },
  };

export function TaskSections({ list, sections, arrangement, searching, newest, actionFor, empty }: Props) {
  const scroller = useRef<FlashListRef<Item>>(null);
  const inView = useInView();
  const flipped = useSettings((settings) => settings.flippedSections);
  const editing = useEditing((state) => state.editing);

  const isFolded = (key: string) => !searching && startsFolded(key) !== flipped.includes(`${list} ${key}`);
  const items = listItems(sections, isFolded);
  const editsHere = editing?.place === list;
  const editorIndex = editsHere ? rowOf(items, editing.task.id, editing.section) : -1;
  const editorSection = items[editorIndex]?.section.key;

  const editorLeft = editsHere && (editorIndex < 0 || !inView);
  useEffect(() => {
    if (editorLeft) finishEditing();
  }, [editorLeft]);

  const newestIndex = newest && inView ? rowOf(items, newest.id) : -1;
  const keepRowInView = useRowInView(scroller, editsHere ? editorIndex : newestIndex);
  const accountForNewest = useEffectEvent(() => {
    if (!newest || !inView || newestIndex >= 0) return;
    sayWhereItWent(newest, list, sections.find(({ lines }) => lines.includes(newest))?.title);
  });
  useEffect(() => accountForNewest(), [newest?.id]);

  if (!sections.length) return empty;
  return (
    <CardList
      ref={scroller}
      items={items}
      arrangement={arrangement}
      onLaidOut={keepRowInView}
      renderTitle={(section) => (
        <SectionTitle
          title={section.title}
          count={section.lines.length}
          tone={section.key === OVERDUE ? 'danger' : undefined}
          folded={isFolded(section.key)}
          onFold={searching ? undefined : () => flipSection(`${list} ${section.key}`)}
          action={afterEditing(actionFor(section))}
        />
      )}
      renderLine={(line, { section }) => {
        const edited = line.id === editing?.task.id;
        if (edited && section.key === editorSection) return <InlineEditor key={line.id} id={line.id} />;
        return <TaskLineRow line={line} list={list} section={section.key} inDetail={edited && !editsHere} />;
      }}
    />
  );
}
