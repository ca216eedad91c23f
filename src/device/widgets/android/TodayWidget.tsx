// The library calls these components as plain functions, where the React Compiler's hook would throw.
'use no memo';

import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';
import type { Palette, Tone } from '../../../theme/palette';
import type { Face, FaceRow } from '../face';
import type { WidgetLinks } from '../links';
import { ticks } from './tick';

interface Props {
  face: Face;
  palette: Palette;
  links: WidgetLinks;
  size: { width: number; height: number };
  fontScale: number;
  drawnAt: number;
}

type Colors = Record<Tone, HexColor>;

interface PartProps {
  face: Face;
  colors: Colors;
}

// A font is known by the name of the file that app.config.ts ships.
const MEDIUM = 'IBMPlexSans_500Medium';
const BOLD = 'IBMPlexSans_700Bold';
const MONO = 'IBMPlexMono_400Regular';

const WIDE_FROM = 220;
const HEADER = 44;
/** The header is as tall as its touch target, so the rows tuck in under it. */
const TUCK = 8;
const FOOT = 12;
/** A row takes taps, so it is never lower than WCAG's least target. */
const ROW = { least: 24, most: 44 };

export function TodayWidget({ face, palette, links, size, fontScale, drawnAt }: Props) {
  const colors = palette as Colors;
  const card = { ...styles.card, backgroundColor: colors.card };

  if (size.width < WIDE_FROM) {
    return (
      <FlexWidget style={{ ...card, padding: 16 }} {...opens(links.today, face.spoken)}>
        <Heading colors={colors} />
        <FlexWidget style={styles.middle}>
          {face.state === 'tasks' ? (
            <LargeCount face={face} colors={colors} height={size.height} />
          ) : (
            <StateIcon face={face} colors={colors} />
          )}
        </FlexWidget>
        <Caption face={face} colors={colors} />
      </FlexWidget>
    );
  }

  // A picture cannot scroll, so a short widget or large text gets fewer rows instead of cut ones.
  const room = Math.max(0, size.height - HEADER + TUCK - FOOT);
  const fitting = Math.min(5, Math.floor(room / (ROW.least * fontScale)));
  const rowHeight = Math.floor(Math.min(room / fitting, ROW.most * fontScale));
  const rows = face.rows.slice(0, fitting);
  const spoken = [face, ...rows].map((part) => part.spoken).join('. ');

  return (
    <FlexWidget style={{ ...card, paddingBottom: FOOT }} {...opens(links.today, spoken)}>
      <Header face={face} colors={colors} addLink={links.add} />
      {rows.map((row, index) => (
        <Row key={index} row={row} colors={colors} height={rowHeight} links={links} drawnAt={drawnAt} />
      ))}
      {face.state !== 'tasks' && (
        <FlexWidget style={{ ...styles.middle, alignItems: 'center', flexGap: 6 }}>
          <StateIcon face={face} colors={colors} />
          <Caption face={face} colors={colors} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function Header({ face, colors, addLink }: PartProps & { addLink: string }) {
  return (
    <FlexWidget style={{ ...styles.line, height: HEADER, paddingLeft: 16, marginBottom: -TUCK }}>
      <Heading colors={colors} />
      <FlexWidget style={styles.stretch}>
        <TextWidget text={face.count} style={{ fontFamily: MONO, fontSize: 12, color: colors.quiet }} />
      </FlexWidget>
      {face.overdue && <Caption face={face} colors={colors} />}
      <FlexWidget style={styles.add} {...opens(addLink, 'Add a task')}>
        <Icon shapes='<path d="M5 12H19M12 5V19"/>' size={20} color={colors.accent} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface RowProps extends Pick<Props, 'links' | 'drawnAt'> {
  row: FaceRow;
  colors: Colors;
  height: number;
}

function Row({ row, colors, height, links, drawnAt }: RowProps) {
  return (
    <FlexWidget
      style={{ ...styles.line, height, paddingRight: 16 }}
      {...(row.key ? opens(links.task + row.key, row.spoken) : {})}
    >
      <FlexWidget style={{ ...styles.tick, height }} {...(row.key ? ticks(row, drawnAt) : {})}>
        <Icon
          shapes='<circle cx="12" cy="12" r="10.3" stroke-width="3"/>'
          size={15}
          color={colors[row.ringTone]}
        />
      </FlexWidget>
      <FlexWidget style={styles.title}>
        <TextWidget
          text={row.title}
          maxLines={1}
          truncate="END"
          style={{ fontFamily: MEDIUM, fontSize: 13, color: colors.text }}
        />
      </FlexWidget>
      <Label text={row.label} color={colors[row.labelTone]} />
    </FlexWidget>
  );
}

function Heading({ colors }: { colors: Colors }) {
  return <TextWidget text="Today" style={{ fontFamily: BOLD, fontSize: 15, color: colors.text }} />;
}

/** Android shrinks text only to a box of a fixed size. */
function LargeCount({ face, colors, height }: PartProps & { height: number }) {
  return (
    <TextWidget
      text={face.count}
      maxLines={1}
      style={{
        width: 'match_parent',
        height: Math.min(72, Math.floor(height * 0.4)),
        adjustsFontSizeToFit: true,
        fontFamily: BOLD,
        fontSize: 52,
        color: colors.text,
      }}
    />
  );
}

function Caption({ face, colors }: PartProps) {
  return <Label text={face.caption} color={face.overdue ? colors.danger : colors.quiet} />;
}

function Label({ text, color }: { text: string; color: HexColor }) {
  return <TextWidget text={text} style={{ fontFamily: MONO, fontSize: 11, color }} />;
}

function StateIcon({ face, colors }: PartProps) {
  const clear = face.state === 'clear';
  const path = clear ? 'M8.5 12.3L11 14.8L15.7 9.7' : 'M8 12H16M12.5 8.5L16 12L12.5 15.5';
  return (
    <Icon
      shapes={`<circle cx="12" cy="12" r="11"/><path d="${path}"/>`}
      size={40}
      color={clear ? colors.done : colors.quiet}
    />
  );
}

function Icon({ shapes, size, color }: { shapes: string; size: number; color: HexColor }) {
  const stroke = `fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><g ${stroke}>${shapes}</g></svg>`}
      style={{ width: size, height: size }}
    />
  );
}

/** The widget is drawn as a picture, so these labels are all that a screen reader has. */
const opens = (uri: string, accessibilityLabel: string) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel,
});

// What stretches starts from a size of 0, or a long title would push its label out of the row.
const styles = {
  card: { width: 'match_parent', height: 'match_parent', borderRadius: 22 },
  line: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  stretch: { width: 0, flex: 1, marginHorizontal: 8 },
  tick: { width: 44, alignItems: 'center', justifyContent: 'center' },
  title: { width: 0, flex: 1, marginRight: 8 },
  middle: { width: 'match_parent', height: 0, flex: 1, justifyContent: 'center' },
  add: {
    width: HEADER,
    height: HEADER,
    borderRadius: HEADER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
} satisfies Record<string, FlexWidgetStyle>;
