import { MD3LightTheme, PaperProvider, configureFonts } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useCalendar } from '../../data/calendar';
import { Icon } from '../../icons/Icon';
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  type Glyph,
} from '../../icons/glyphs';
import type { Palette } from '../../theme/palette';
import { family } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import { type Day, MONDAY, dayOf, instantOf } from '../../todotxt/dates/days';

const YEARS_BACK = 10;
const YEARS_AHEAD = 30;

const GLYPHS: Record<string, Glyph> = {
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'menu-up': ChevronUpIcon,
};

const PAPER_SETTINGS = {
  icon: ({ name }: { name: string }) => <Icon glyph={GLYPHS[name] ?? ChevronDownIcon} tone="text" />,
};

function paperTheme({ accent, accentTint, onFill, card, text }: Palette) {
  const { colors } = MD3LightTheme;
  const plain = {
    ...family('PlexSans'),
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 0,
    fontWeight: '400',
  } as const;
  const fonts = configureFonts({ config: plain });
  return {
    ...MD3LightTheme,
    fonts: { ...fonts, titleSmall: { ...fonts.titleSmall, ...family('PlexSansSemiBold') } },
    colors: {
      ...colors,
      primary: accent,
      primaryContainer: accentTint,
      onPrimary: onFill,
      surface: card,
      onSurface: text,
      onSurfaceVariant: text,
      elevation: { ...colors.elevation, level3: card },
    },
  };
}

export function MonthCalendar({ value, onPick }: { value: Day | null; onPick(day: Day): void }) {
  const { today, region } = useCalendar();
  const theme = paperTheme(usePalette());
  const years = [today, value ?? today].map((day) => instantOf(day).getFullYear());
  // The app's words are English everywhere. Month and weekday names come from the locale.
  registerTranslation(region.locale, { ...en, previous: 'Previous month', next: 'Next month' });
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <Calendar
        mode="single"
        locale={region.locale}
        startWeekOnMonday={region.firstWeekday === MONDAY}
        startYear={Math.min(...years) - YEARS_BACK}
        endYear={Math.max(...years) + YEARS_AHEAD}
        date={value ? instantOf(value) : undefined}
        onChange={({ date }) => date && onPick(dayOf(date))}
      />
    </PaperProvider>
  );
}
