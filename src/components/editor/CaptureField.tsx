import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { addCaptured, focusCapture, useCaptureFocus } from '../../data/capture';
import { finishEditing } from '../../data/editing';
import { useCurrentListId, useCurrentListLabel } from '../../data/listStates';
import { navigationRef } from '../../data/navigation';
import { NO_CAPTURE, currentCapture, setCapture, useCaptureDrafts } from '../../data/stored/captureDrafts';
import type { TabPlace } from '../../data/tabView';
import { input } from '../../device/input';
import { Icon } from '../../icons/Icon';
import { ArrowUpIcon } from '../../icons/glyphs';
import { clip } from '../../lib/text';
import { LAYOUT, TOUCH } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import type { Day } from '../../todotxt/dates/days';
import { dayInSentence } from '../../todotxt/display/labels';
import { capturedLines } from '../../todotxt/line/typing';
import { Tap } from '../../ui/Tap';
import { useInView } from '../../ui/inView';
import { LineEditor } from './LineEditor';

interface Props extends TabPlace {
  /** The day that a task added here is due. */
  day?: Day;
  names: readonly string[];
}

export function CaptureField({ tab, view, day, names }: Props) {
  const { accent } = usePalette();
  const { today, region } = useCalendar();
  const field = useRef<TextInput>(null);
  const inView = useInView();
  const listId = useCurrentListId();
  const listName = useCurrentListLabel();
  const { typed, noDate } = useCaptureDrafts(({ byList }) => (inView && byList[listId]) || NO_CAPTURE);
  const focusWanted = useCaptureFocus(({ wanted }) => wanted === tab) && inView;

  // Half-typed text follows the user from tab to tab, and a restart returns to where it last was.
  const viewId = view?.id;
  useEffect(() => {
    if (inView && currentCapture().typed.text && navigationRef.isReady())
      setCapture({ ...currentCapture(), tab, view: viewId, day });
  }, [inView, tab, viewId, day]);

  useEffect(() => {
    if (!focusWanted) return;
    field.current?.focus();
    focusCapture(null);
  }, [focusWanted]);

  useEffect(() => input.onKeyboardPutAway(() => field.current?.blur()), []);

  const inherited = { due: noDate ? undefined : day, names };
  const add = () => addCaptured(inherited);
  const when = day && ` for ${dayInSentence(day, today, region)}`;
  return (
    <LineEditor
      field={field}
      label="Add a task"
      placeholder={`${listName ? `Add to ${clip(listName, 24)}` : 'Add a task'}${when ?? ''}`}
      typed={typed}
      original=""
      meaning={capturedLines(typed, today, false, inherited)}
      day={inherited.due}
      onChange={(next) =>
        setCapture({
          typed: next,
          tab,
          view: viewId,
          day,
          noDate: currentCapture().noDate && !(typed.text && !next.text),
        })
      }
      onNoDate={() => setCapture({ ...currentCapture(), noDate: true })}
      onEnter={finishEditing}
      onSubmit={add}
      onEscape={() => field.current?.blur()}
    >
      <Tap
        filled
        aria-label="Add"
        disabled={!typed.text.trim()}
        onPress={add}
        style={[styles.add, LAYOUT.centred]}
      >
        <View style={[styles.disc, LAYOUT.centred, { backgroundColor: accent }]}>
          <Icon glyph={ArrowUpIcon} tone="onFill" weight={2.2} />
        </View>
      </Tap>
    </LineEditor>
  );
}

const styles = StyleSheet.create({
  add: { width: TOUCH, height: TOUCH + 4, borderRadius: TOUCH / 2 },
  disc: { width: 36, height: 36, borderRadius: 18 },
});
