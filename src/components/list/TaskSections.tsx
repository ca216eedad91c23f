import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { idsOf } from '../../data/actions/taskActions';
import { sayWhereItWent } from '../../data/capture';
import { finishEditing, useDraft } from '../../data/editing';
import { moveCursor, setSelected, setShownRows, useIsSelecting, useSelection } from '../../data/selection';
import { flipSection, useCurrentPrefs } from '../../data/stored/listPrefs';
import { type TabPlace, scopeOf } from '../../data/tabView';
import type { TaskLine } from '../../todotxt/line/taskLine';
import type { AgendaLine } from '../../todotxt/views/agenda';
import { OVERDUE, type Section, startsFolded } from '../../todotxt/views/sections';
import { type Action, SectionTitle } from '../../ui/SectionTitle';
import type { Scroller } from '../../ui/VirtualList';
import { useCloseOnBack } from '../../ui/backButton';
import { useInView } from '../../ui/inView';
import { releaseLayout } from '../../ui/underTheFinger';
import { InlineEditor } from '../editor/InlineEditor';
import { CardList, type Following } from './CardList';
import { QuietRow } from './QuietRow';
import { TaskLineRow } from './TaskLineRow';
import { type ListItem, listItems } from './listItems';
import { useRowInView } from './useRowInView';

type Item = ListItem<AgendaLine>;

/** What makes the list an agenda. */
export interface AgendaScrolling extends Following<AgendaLine> {
  /** The section to bring to the top, for as long as it is given. */
  jumpTo: string | null;
  renderTitle(section: Section, action: Action | undefined): ReactElement;
  footer: ReactElement;
}

interface Props extends TabPlace {
  sections: readonly Section<AgendaLine>[];
  /** Changes when the user asks for another arrangement, which starts from the top. */
  arrangement: string;
  /** A search looks inside folded sections too. */
  searching: boolean;
  /** The keys of the names that every task here carries. */
  implied: readonly string[];
  /** The task that was just added. */
  newest: TaskLine | undefined;
  actionFor?(section: Section): Action | undefined;
  header?: ReactElement;
  footer?: ReactElement;
  agenda?: AgendaScrolling;
  empty: ReactNode;
}

function rowOf(items: Item[], id: number, section?: string): number {
  const isTask = ({ line }: Item) => line?.id === id && !line.standsFor;
  const exact = items.findIndex((item) => isTask(item) && item.section.key === section);
  return exact >= 0 ? exact : items.findIndex(isTask);
}

function selectAction({ title, lines }: Section<AgendaLine>): Action | undefined {
  const ids = idsOf(lines.filter(({ standsFor }) => !standsFor));
  const onPress = () => setSelected(ids, !ids.every((id) => useSelection.getState().selected?.has(id)));
  return ids.length ? { label: 'Select', 'aria-label': `Select ${title}`, onPress } : undefined;
}

export function TaskSections({
  tab,
  view,
  sections,
  arrangement,
  searching,
  implied,
  newest,
  actionFor,
  header,
  footer,
  agenda,
  empty,
}: Props) {
  const scroller = useRef<Scroller>(null);
  const inView = useInView();
  const isSelecting = useIsSelecting();
  const flipped = useCurrentPrefs((prefs) => prefs.flippedSections);
  const editor = useDraft(
    useShallow(({ draft }) => (draft?.place === tab ? { id: draft.taskId, section: draft.section } : null)),
  );
  const cursor = useSelection((selection) => (inView ? selection.cursor : null));

  const isFolded = (key: string) => !searching && startsFolded(key) !== flipped.includes(`${tab} ${key}`);
  const items = listItems(sections, isFolded);
  const editorIndex = editor ? rowOf(items, editor.id, editor.section) : -1;

  const editorLeft = !!editor && (editorIndex < 0 || !inView);
  useEffect(() => {
    if (editorLeft) finishEditing();
  }, [editorLeft]);
  useCloseOnBack('editor', !!editor && finishEditing);

  // Another arrangement starts from the top, and keys must not act on a task that it has put out of sight.
  const dropCursor = useEffectEvent(() => cursor && useSelection.setState({ cursor: null }));
  useEffect(() => void dropCursor(), [arrangement]);

  useEffect(() => {
    if (!inView) return;
    setShownRows(() =>
      items.flatMap(({ line, section }) =>
        line && !line.standsFor ? { task: line, section: section.key } : [],
      ),
    );
    // The cursor stays in its place when its task leaves.
    if (useSelection.getState().cursor) moveCursor(0);
    return () => setShownRows(() => []);
  }, [inView, items]);

  const newestIndex = newest && inView ? rowOf(items, newest.id) : -1;
  const jumpIndex = agenda?.jumpTo ? items.findIndex(({ section }) => section.key === agenda.jumpTo) : -1;
  const cursorIndex = cursor ? rowOf(items, cursor.id, cursor.section) : -1;
  const wanted = [
    { key: `day ${agenda?.jumpTo}`, index: jumpIndex, toTop: true },
    { key: `editor ${editor?.id}`, index: editorIndex },
    { key: `newest ${newest?.id}`, index: newestIndex },
    { key: `cursor ${cursor?.id} ${cursor?.section}`, index: cursorIndex },
  ];
  const keepRowInView = useRowInView(scroller, wanted, arrangement);
  const accountForNewest = useEffectEvent(() => {
    if (!newest || !inView || newestIndex >= 0) return;
    sayWhereItWent(newest, { tab, view }, sections.find(({ lines }) => lines.includes(newest))?.title);
  });
  useEffect(() => accountForNewest(), [newest?.id]);

  const renderTitle = (section: Section) => {
    const action = isSelecting
      ? isFolded(section.key)
        ? undefined
        : selectAction(section)
      : actionFor?.(section);
    if (agenda) return agenda.renderTitle(section, action);
    const fold = () => {
      flipSection(tab, section.key);
      releaseLayout();
    };
    return (
      <SectionTitle
        title={section.title}
        count={section.lines.length}
        tone={section.key === OVERDUE ? 'danger' : undefined}
        folded={isFolded(section.key)}
        onFold={searching ? undefined : fold}
        action={action}
      />
    );
  };

  const editorSection = items[editorIndex]?.section.key;
  if (!sections.length) return empty;
  return (
    <CardList<AgendaLine>
      ref={scroller}
      items={items}
      header={header}
      footer={agenda?.footer ?? footer}
      following={agenda}
      arrangement={arrangement}
      onLaidOut={keepRowInView}
      renderTitle={renderTitle}
      renderLine={(line, { section }) => {
        if (line.standsFor) return <QuietRow line={line} />;
        if (line.id === editor?.id && section.key === editorSection) return <InlineEditor key={line.id} />;
        return (
          <TaskLineRow
            line={line}
            tab={tab}
            scope={scopeOf({ tab, view })}
            section={section.key}
            implied={implied}
          />
        );
      }}
    />
  );
}
