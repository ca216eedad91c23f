import { type ReactNode, type RefObject, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { type BlurEvent, type GestureResponderEvent, StyleSheet, type TextInput, View } from 'react-native';
import { type LineField, openSheet, useSheets } from '../../data/sheets';
import { learnNamesIn, useSuggestions } from '../../data/suggestionIndex';
import { useTaskList } from '../../data/taskList';
import { input } from '../../device/input';
import { Icon } from '../../icons/Icon';
import { PlusIcon } from '../../icons/glyphs';
import { CARD_RADIUS, GUTTER, LAYOUT, ROW_INSET } from '../../theme/layout';
import { TYPE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import type { LineEdit } from '../../todotxt/line/lineEdits';
import {
  type Typed,
  beginWord,
  editTyped,
  finishWord,
  suggest,
  wordBeforeCaret,
} from '../../todotxt/views/suggestions';
import { EditorTools } from './EditorTools';
import { GrowingField } from './GrowingField';
import { LinePreview } from './LinePreview';
import { PhraseOffer, PriorityOffers, WordOffers } from './Offers';

// A closing sheet holds the focus for a moment longer.
const REFOCUS_MS = 80;

interface Props {
  field: RefObject<TextInput | null>;
  /** In a row it is always open and shows the raw line. Otherwise it rests as one line until it is focused. */
  inRow?: boolean;
  label: string;
  placeholder?: string;
  text: string;
  /** The text as it would be saved. */
  meaning: string[];
  onChangeText(text: string): void;
  onSubmit(): void;
  onEscape(): void;
  onEnter?(): void;
  onLeave?(): void;
  /** Buttons at the end of the tool row. */
  children: ReactNode;
}

/** The one editor for a line: the add field and inline editing are both this. */
export function LineEditor({
  field,
  inRow,
  label,
  placeholder,
  text,
  meaning,
  onChangeText,
  onSubmit,
  onEscape,
  onEnter,
  onLeave,
  children,
}: Props) {
  const { card, edge, accent } = usePalette();
  const frame = useRef<View>(null);
  const wantedCaret = useRef(inRow ? text.length : null);
  const [caret, setCaret] = useState(text.length);
  const [focused, setFocused] = useState(false);
  const [choosingPriority, setChoosingPriority] = useState(false);
  const open = inRow || focused;

  const index = useSuggestions((state) => state.index);
  const savedTasks = useTaskList((state) => (open ? state.savedTasks : null));
  useEffect(() => {
    if (savedTasks) learnNamesIn(savedTasks);
  }, [savedTasks]);

  useLayoutEffect(() => {
    if (field.current && wantedCaret.current !== null) input.placeCaret(field.current, wantedCaret.current);
    wantedCaret.current = null;
  });

  const typed = { text, caret: Math.min(caret, text.length) };
  const replace = (next: Typed) => {
    wantedCaret.current = next.caret;
    setCaret(next.caret);
    setChoosingPriority(false);
    onChangeText(next.text);
    if (!useSheets.getState().open) field.current?.focus();
  };
  const onEdit = (edit: LineEdit) => replace(editTyped(typed, edit));
  const pick = (lineField: LineField, press: GestureResponderEvent) => {
    const refocus = () => setTimeout(() => field.current?.focus(), REFOCUS_MS);
    openSheet({ kind: 'field', field: lineField, raw: meaning[0] ?? '', onEdit }, press, refocus);
  };

  const onBlur = (event: BlurEvent) => {
    if (useSheets.getState().open?.onClosed || !input.hasLeft(event, frame.current)) return;
    input.afterTap(() => {
      if (!field.current || field.current.isFocused()) return;
      setFocused(false);
      setChoosingPriority(false);
      onLeave?.();
    });
  };

  const words = open ? suggest(text, typed.caret, index) : [];
  let offers = open && <PhraseOffer text={text} onEdit={onEdit} />;
  if (choosingPriority) offers = <PriorityOffers text={text} onEdit={onEdit} />;
  else if (words.length)
    offers = <WordOffers words={words} onChoose={(word) => replace(finishWord(typed, word, words))} />;

  const outline = { backgroundColor: card, borderColor: open ? accent : edge };
  return (
    <View ref={frame} {...input.keepsFieldFocus} onBlur={onBlur}>
      {!inRow && offers}
      <View style={[styles.box, open ? styles.open : styles.resting, !inRow && styles.standing, outline]}>
        <GrowingField
          ref={field}
          aria-label={label}
          placeholder={placeholder}
          value={text}
          autoFocus={inRow}
          autoCorrect={!inRow}
          autoCapitalize={inRow ? 'none' : 'sentences'}
          style={[inRow ? TYPE.rawField : TYPE.field, styles.field, !open && styles.besidePlus]}
          onChangeText={onChangeText}
          onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
          onFocus={() => {
            setFocused(true);
            onEnter?.();
          }}
          onSubmit={onSubmit}
          onEscape={onEscape}
        />
        {open ? (
          <>
            <LinePreview raws={meaning} unfinished={words.length ? wordBeforeCaret(typed) : ''} />
            {inRow && offers}
            <EditorTools
              onPick={pick}
              onPriority={() => setChoosingPriority(!choosingPriority)}
              onSign={(sign) => replace(beginWord(typed, sign))}
            >
              {children}
            </EditorTools>
          </>
        ) : (
          <View style={[styles.plus, LAYOUT.untouchable]}>
            <Icon glyph={PlusIcon} tone="accent" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: CARD_RADIUS - 1 },
  open: { borderWidth: 2 },
  resting: { borderWidth: 1 },
  standing: { marginHorizontal: GUTTER, marginTop: 6, marginBottom: 8 },
  field: { paddingLeft: 14, paddingRight: 14 },
  besidePlus: { paddingLeft: ROW_INSET },
  plus: { position: 'absolute', left: 14, top: 0, bottom: 0, justifyContent: 'center' },
});
