import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { CalendarIcon } from '../../icons/glyphs';
import { GUTTER } from '../../theme/layout';
import { topPriorityTones } from '../../theme/palette';
import type { DatePhrase } from '../../todotxt/dates/phrases/findDatePhrase';
import { phraseLabel } from '../../todotxt/display/repeatLabels';
import { type LineEdit, priorityWhenOpen, setPriority } from '../../todotxt/line/lineEdits';
import { PRIORITIES } from '../../todotxt/line/taskLine';
import { Pill } from '../../ui/Pill';
import { PillStrip } from '../../ui/PillStrip';

export function WordOffers({ words, onChoose }: { words: string[]; onChoose(word: string): void }) {
  return (
    <PillStrip>
      {words.map((word) => (
        <Pill key={word} mono label={word} aria-label={`Insert ${word}`} onPress={() => onChoose(word)} />
      ))}
    </PillStrip>
  );
}

export function PriorityOffers({ raw, onEdit }: { raw: string; onEdit(edit: LineEdit): void }) {
  const current = priorityWhenOpen(raw);
  return (
    <PillStrip>
      {[null, ...PRIORITIES].map((priority) => (
        <Pill
          key={priority}
          label={priority ?? 'None'}
          aria-label={priority ? `Priority ${priority}` : 'No priority'}
          chosen={priority === current}
          tones={topPriorityTones(priority)}
          onPress={() => onEdit((line) => setPriority(line, priority))}
        />
      ))}
    </PillStrip>
  );
}

/** A date that the words seem to name. The text changes only if this is taken. */
export function PhraseOffer({ phrase, onTake }: { phrase: DatePhrase; onTake(): void }) {
  const { today, region } = useCalendar();
  return (
    <View style={styles.phrase}>
      <Pill mono dashed icon={CalendarIcon} label={phraseLabel(phrase, today, region)} onPress={onTake} />
    </View>
  );
}

const styles = StyleSheet.create({
  phrase: { flexDirection: 'row', paddingHorizontal: GUTTER - 3 },
});
