import { type GestureResponderEvent, Platform, StyleSheet } from 'react-native';
import { confirmLink } from '../../data/actions/openLink';
import { fillOf } from '../../theme/colorStyles';
import { TYPE, family, textWidth } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import { displayOf } from '../../todotxt/display/display';
import type { Span } from '../../todotxt/display/markdown';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Label, OWN_DIRECTION } from '../../ui/Label';
import { Words } from '../../ui/plain';
import { PriorityBadge, TOKEN_TONES } from '../Chip';

function linkProps(href: string) {
  const onPress = (event?: GestureResponderEvent) => {
    event?.stopPropagation();
    confirmLink(href);
  };
  const onKeyDown = (event: GestureResponderEvent & { key: string }) =>
    event.key === 'Enter' && onPress(event);
  return { role: 'link', onPress, ...(Platform.OS === 'web' && { onKeyDown }) } as const;
}

interface Props {
  task: TaskLine;
  struck?: boolean;
  lines: number;
  onName?(name: string): void;
}

function StyledSpan({ span, onName }: { span: Span } & Pick<Props, 'onName'>) {
  const { text, bold, italic, code, href, type } = span;
  const onPress = onName && type && type !== 'tag' ? () => onName(text) : undefined;
  const palette = usePalette();
  const style = [
    bold && styles.bold,
    italic && (bold ? styles.boldItalic : styles.italic),
    (code || type) && styles.mono,
    code && fillOf(palette.chip),
    type && { color: palette[TOKEN_TONES[type].text], backgroundColor: palette[TOKEN_TONES[type].tint] },
    !!href && [styles.link, { color: palette.accent }],
  ];
  return (
    <Words style={style} onPress={onPress} {...(href ? linkProps(href) : null)}>
      {text}
    </Words>
  );
}

const isPlain = (span: Span) => Object.keys(span).length === 1;

export function TaskTitle({ task, struck, lines, onName }: Props) {
  return (
    <Label
      kind="task"
      tone={struck ? 'quiet' : task.completed ? 'second' : 'text'}
      numberOfLines={lines}
      style={styles.title}
    >
      {task.priority && <PriorityBadge priority={task.priority} style={styles.badge} />}
      <Words style={struck && styles.struck} {...OWN_DIRECTION}>
        {displayOf(task).spans.map((span, index) =>
          isPlain(span) ? span.text : <StyledSpan key={index} span={span} onName={onName} />,
        )}
      </Words>
    </Label>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(120), textAlign: 'left' },
  // On phones a view inside text stands on the baseline.
  badge: {
    paddingRight: 7,
    ...Platform.select({
      web: { display: 'inline-flex' as 'flex', position: 'relative', top: -1 },
      default: { transform: [{ translateY: 3 }] },
    }),
  },
  struck: { textDecorationLine: 'line-through' },
  bold: family('PlexSansBold'),
  italic: family('PlexSansItalic'),
  boldItalic: family('PlexSansBoldItalic'),
  mono: {
    ...family('PlexMono'),
    fontSize: TYPE.data.fontSize,
    paddingHorizontal: 3,
    borderRadius: 4,
    // A second font would otherwise make its line a pixel taller.
    ...Platform.select({ web: { lineHeight: 0 } }),
  },
  link: { textDecorationLine: 'underline' },
});
