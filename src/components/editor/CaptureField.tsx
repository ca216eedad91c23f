import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { addCaptured, focusCapture, typeInCapture, useCapture, useCaptureFocus } from '../../data/capture';
import { finishEditingFirst } from '../../data/editing';
import { type TabId, useSettings } from '../../data/settings';
import { input } from '../../device/input';
import { Icon } from '../../icons/Icon';
import { ArrowUpIcon } from '../../icons/glyphs';
import { LAYOUT, TOUCH } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { capturedLines } from '../../todotxt/line/typing';
import { soleFilters } from '../../todotxt/views/matching';
import { useInView } from '../../ui/Screen';
import { Tap } from '../../ui/Tap';
import { LineEditor } from './LineEditor';

export function CaptureField({ list }: { list: TabId }) {
  const { accent } = usePalette();
  const field = useRef<TextInput>(null);
  const inView = useInView();
  const text = useCapture((capture) => (inView ? capture.text : ''));
  const today = useCalendar((calendar) => calendar.today);
  const filters = useSettings((settings) => settings.activeFilters[list]);
  const focusWanted = useCaptureFocus(({ wanted }) => wanted === list) && inView;

  useEffect(() => {
    if (!focusWanted) return;
    field.current?.focus();
    focusCapture(null);
  }, [focusWanted]);

  useEffect(() => input.onKeyboardPutAway(() => field.current?.blur()), []);

  const inherited = { dueToday: list === 'today', names: soleFilters(filters) };
  const add = () => addCaptured(inherited);
  return (
    <LineEditor
      field={field}
      label="Add a task"
      placeholder={list === 'today' ? 'Add a task for today' : 'Add a task'}
      text={text}
      meaning={capturedLines(text, today, false, inherited)}
      onChangeText={typeInCapture}
      onEnter={finishEditingFirst}
      onSubmit={add}
      onEscape={() => field.current?.blur()}
    >
      <Tap filled aria-label="Add" disabled={!text.trim()} onPress={add} style={[styles.add, LAYOUT.centred]}>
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
