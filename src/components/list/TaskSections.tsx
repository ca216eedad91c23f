import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { sayWhereItWent } from '../../data/capture';
import { finishEditing, useEditing } from '../../data/editing';
import { type ListName, flipSection, useSettings } from '../../data/settings';
import { OVERDUE, type Section, startsFolded } from '../../todotxt/sections';
import type { TaskLine } from '../../todotxt/taskLine';
import { useInView } from '../Screen';
import { type Action, SectionTitle } from '../SectionTitle';
import { InlineEditor } from '../editor/InlineEditor';
import { useHasPainted } from '../useHasPainted';
import { CardList } from './CardList';
import { TaskLineRow } from './TaskLineRow';
import { type ListItem, listItems } from './listItems';

interface Props {
  list: ListName;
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

/** Scrolls no further than it takes to show the whole row. */
function bringIntoView(list: FlashListRef<Item> | null, index: number) {
  const layout = list?.getLayout(index);
  if (!list || !layout) return;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const below = top + layout.height > list.getWindowSize().height;
  if (top < 0 || below) void list.scrollToIndex({ index, viewPosition: below ? 1 : 0, animated: false });
}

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

  const showNewest = useEffectEvent(() => {
    if (!newest || !inView) return;
    const index = rowOf(items, newest.id);
    if (index >= 0) void scroller.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    else sayWhereItWent(newest, list, sections.find(({ lines }) => lines.includes(newest))?.title);
  });
  // A list that has just appeared holds only its first screenful.
  const painted = useHasPainted();
  useEffect(() => (painted ? showNewest() : undefined), [painted, newest?.id]);

  // The editor grows with its text, and the list shrinks as the keyboard rises. A scroll changes neither.
  const lastFit = useRef('');
  const keepEditorInView = () => {
    const row = scroller.current?.getLayout(editorIndex);
    const fit = row ? `${editorIndex} ${row.height} ${scroller.current?.getWindowSize().height}` : '';
    if (fit === lastFit.current) return;
    lastFit.current = fit;
    bringIntoView(scroller.current, editorIndex);
  };

  if (!sections.length) return empty;
  return (
    <CardList
      ref={scroller}
      items={items}
      arrangement={arrangement}
      onLaidOut={keepEditorInView}
      renderTitle={(section) => (
        <SectionTitle
          title={section.title}
          count={section.lines.length}
          tone={section.key === OVERDUE ? 'danger' : undefined}
          folded={isFolded(section.key)}
          onFold={searching ? undefined : () => flipSection(`${list} ${section.key}`)}
          action={actionFor(section)}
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
