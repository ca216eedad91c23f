import { useDeferredValue } from 'react';
import { useCalendar } from '../../data/calendar';
import { CalendarIcon } from '../../icons/glyphs';
import { clockLabel, fullDateLabel } from '../../todotxt/display/labels';
import { type LineEdit, priorityWhenOpen, setPriority } from '../../todotxt/line/lineEdits';
import { PRIORITIES } from '../../todotxt/line/taskLine';
import { Pill } from '../../ui/Pill';
import { PillStrip } from '../../ui/PillStrip';
import { usePhrases } from '../laterParts';

interface Props {
  text: string;
  onEdit(edit: LineEdit): void;
}

export function WordOffers({ words, onChoose }: { words: string[]; onChoose(word: string): void }) {
  return (
    <PillStrip>
      {words.map((word, rank) => (
        <Pill
          key={word}
          mono
          label={word}
          aria-label={`Insert ${word}`}
          chosen={rank === 0}
          onPress={() => onChoose(word)}
        />
      ))}
    </PillStrip>
  );
}

export function PriorityOffers({ text, onEdit }: Props) {
  const current = priorityWhenOpen(text);
  return (
    <PillStrip>
      {[null, ...PRIORITIES].map((priority) => (
        <Pill
          key={priority}
          label={priority ?? 'None'}
          aria-label={priority ? `Priority ${priority}` : 'No priority'}
          chosen={priority === current}
          onPress={() => onEdit((raw) => setPriority(raw, priority))}
        />
      ))}
    </PillStrip>
  );
}

/** A date that the words seem to name. The text changes only if this is tapped. */
export function PhraseOffer({ text, onEdit }: Props) {
  const { today, region } = useCalendar();
  const phrases = usePhrases();
  const settled = useDeferredValue(text);
  const find = (raw: string) => phrases?.findDatePhrase(raw, new Date());
  const phrase = text && find(settled);
  if (!phrase) return null;

  const label =
    fullDateLabel(phrase.day, today, region) + (phrase.clock ? `, ${clockLabel(phrase.clock, region)}` : '');
  return (
    <PillStrip>
      <Pill mono icon={CalendarIcon} label={label} onPress={() => onEdit((raw) => find(raw)?.line ?? raw)} />
    </PillStrip>
  );
}
