import { type ReactNode, type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { type BlurEvent, type GestureResponderEvent, StyleSheet, type TextInput, View } from 'react-native';
import { currentDay } from '../../data/calendar';
import { datePhraseIn } from '../../data/capture';
import { isWithinLimit } from '../../data/editing';
import { type LineField, openSheet, useSheets } from '../../data/sheets';
import { useKnownNames } from '../../data/stored/suggestionIndex';
import { input } from '../../device/input';
import { Icon } from '../../icons/Icon';
import { PlusIcon } from '../../icons/glyphs';
import { CARD_RADIUS, GUTTER, LAYOUT, ROW_INSET } from '../../theme/layout';
import { TYPE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import type { Day } from '../../todotxt/dates/days';
import { type LineEdit, setTag } from '../../todotxt/line/lineEdits';
import { parseLine, tagOf } from '../../todotxt/line/taskLine';
import {
  LONGEST_EDITED_LINE,
  LONGEST_TYPED_TEXT,
  type TypedText,
  editEachLine,
  withText,
} from '../../todotxt/line/typing';
import {
  type Typed,
  beginWord,
  finishWord,
  replaceText,
  suggest,
  wordBeforeCaret,
} from '../../todotxt/views/suggestions';
import { shieldTaps } from '../../ui/underTheFinger';
import { EditorTools } from './EditorTools';
import { GrowingField } from './GrowingField';
import { LinePreview } from './LinePreview';
import { MarkedWords } from './MarkedWords';
import { PhraseOffer, PriorityOffers, WordOffers } from './Offers';
import { RepairNote } from './RepairNote';

interface Props {
  field: RefObject<TextInput | null>;
  /** In a row it is always open and shows the raw line. Otherwise it rests as one line until it is focused. */
  inRow?: boolean;
  label: string;
  placeholder?: string;
  typed: TypedText;
  /** The line that is being edited; empty for a new task. */
  original: string;
  /** The text as it would be saved. */
  meaning: string[];
  /** When a new task is due, unless its text says otherwise. */
  day?: Day;
  onChange(typed: TypedText): void;
  onNoDate?(): void;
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
  typed,
  original,
  meaning,
  day,
  onChange,
  onNoDate,
  onSubmit,
  onEscape,
  onEnter,
  onLeave,
  children,
}: Props) {
  const { card, edge, accent } = usePalette();
  const { text } = typed;
  const frame = useRef<View>(null);
  const wantedCaret = useRef(inRow ? text.length : null);
  const [caret, setCaret] = useState(text.length);
  const [focused, setFocused] = useState(false);
  const [choosingPriority, setChoosingPriority] = useState(false);
  const open = inRow || focused;

  const names = useKnownNames(open && /^[+@]/.test(wordBeforeCaret({ text, caret })));

  useLayoutEffect(() => {
    if (field.current && wantedCaret.current !== null) input.placeCaret(field.current, wantedCaret.current);
    wantedCaret.current = null;
  });

  const onChangeText = (next: string) => {
    if (isWithinLimit(next, inRow ? LONGEST_EDITED_LINE : LONGEST_TYPED_TEXT))
      onChange(withText(typed, next, currentDay()));
  };
  const atCaret = { text, caret: Math.min(caret, text.length) };
  const replace = (next: Typed) => {
    // With the text unchanged nothing renders, and a caret left waiting would jump at the next key.
    if (next.text !== text) wantedCaret.current = next.caret;
    else if (field.current) input.placeCaret(field.current, next.caret);
    setCaret(next.caret);
    setChoosingPriority(false);
    onChangeText(next.text);
    if (!useSheets.getState().open) field.current?.focus();
  };
  const onEdit = (edit: LineEdit) =>
    replace(replaceText(atCaret, editEachLine(typed, original, currentDay(), edit)));
  const pick = (lineField: LineField, press: GestureResponderEvent) => {
    const raw = meaning[0] ?? '';
    // A repeat or a reminder goes by the date that the tab gives, so that date has to be in the text first.
    const due = lineField !== 'due' && parseLine(raw).due;
    const dated = (line: string) => (due && !tagOf(parseLine(line), 'due') ? setTag(line, 'due', due) : line);
    const onPick = (edit: LineEdit) =>
      onEdit((line) => (edit(dated(line)) === dated(line) ? line : edit(dated(line))));
    openSheet({ kind: 'field', field: lineField, raw, onEdit: onPick, onNoDate }, press, () =>
      input.refocus(field),
    );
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

  const words = open ? suggest(text, atCaret.caret, names) : [];
  const phrase = open && text !== original ? datePhraseIn(text, day) : null;
  // Taking an offer removes the strip, and what lay behind it must not get a second tap.
  const take = (next: Typed) => {
    replace(next);
    shieldTaps();
  };
  const takeWord = (word: string) => take(finishWord(atCaret, word, words));
  // A name that is complete leaves the strip to a date.
  const offersWords =
    words.length > 0 && !(phrase && words.length === 1 && words[0] === wordBeforeCaret(atCaret));

  let offers: ReactNode;
  let takeFirst: (() => void) | undefined;
  if (choosingPriority) {
    offers = (
      <PriorityOffers
        raw={meaning[0] ?? text}
        onEdit={(edit) => take(replaceText(atCaret, editEachLine(typed, original, currentDay(), edit)))}
      />
    );
  } else if (offersWords) {
    takeFirst = () => takeWord(words[0]!);
    offers = <WordOffers words={words} onChoose={takeWord} />;
  } else if (phrase) {
    takeFirst = () => take({ text: `${phrase.line.trimEnd()} `, caret: phrase.line.trimEnd().length + 1 });
    offers = <PhraseOffer phrase={phrase} onTake={takeFirst} />;
  }

  const textStyle = [inRow ? TYPE.rawField : TYPE.field, styles.field];
  const outline = { backgroundColor: card, borderColor: open ? accent : edge };
  return (
    <View ref={frame} {...input.keepsFieldFocus} onBlur={onBlur}>
      {!inRow && offers}
      <View style={[styles.box, open ? styles.open : styles.resting, !inRow && styles.standing, outline]}>
        <View>
          <GrowingField
            ref={field}
            aria-label={label}
            placeholder={placeholder}
            value={text}
            autoFocus={inRow}
            autoCorrect={!inRow}
            autoCapitalize={inRow ? 'none' : 'sentences'}
            style={[textStyle, !open && styles.besidePlus]}
            onChangeText={onChangeText}
            onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
            onFocus={() => {
              setFocused(true);
              onEnter?.();
            }}
            onSubmit={onSubmit}
            onEscape={onEscape}
            onTab={takeFirst}
          />
          {phrase && <MarkedWords text={text} ranges={phrase.ranges} style={textStyle} />}
        </View>
        {open ? (
          <>
            <LinePreview raws={meaning} unfinished={offersWords ? wordBeforeCaret(atCaret) : ''} />
            <RepairNote typed={typed} original={original} saved={meaning[0] ?? ''} onChange={onChange} />
            {inRow && offers}
            <EditorTools
              withReminder={!inRow}
              onPick={pick}
              onPriority={() => setChoosingPriority(!choosingPriority)}
              onSign={(sign) => replace(beginWord(atCaret, sign))}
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
