import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { Tone } from '../../../theme/palette';
import type { FaceRow } from '../face';
import type { EntryProps } from './timeline';

/** The native side sends `showsContainerBackground`, which the library's type leaves out. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * The directive turns this function into a string for the widget's own runtime, and keeps the React
 * Compiler off it. It can use only its arguments and @expo/ui: no outer constant, helper or hook.
 */
export function TodayWidget(props: Partial<EntryProps>, environment: Environment) {
  'widget';
  const { face, palettes, colorMode, links } = props;
  const headingFont = font({ size: 15, weight: 'bold' });
  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });

  // WidgetKit draws its placeholder with no props.
  if (!face || !palettes || !colorMode || !links) {
    return (
      <VStack modifiers={[padding({ all: 16 }), fill, containerBackground('clear', 'widget')]}>
        <Text modifiers={[headingFont]}>Today</Text>
      </VStack>
    );
  }

  const scheme = colorMode === 'system' ? (environment.colorScheme ?? 'light') : colorMode;
  // StandBy and the Lock Screen take the card away, and dark text would vanish there.
  const colors = palettes[environment.showsContainerBackground === false ? 'dark' : scheme];
  // iOS 16, which reports no margins, has no container background either.
  const card = environment.widgetContentMargins
    ? containerBackground(colors.card, 'widget')
    : background(colors.card);

  const data = (text: string, tone: Tone, size: number) => (
    <Text
      modifiers={[
        font({ size, design: 'monospaced' }),
        foregroundStyle(colors[tone]),
        fixedSize({ horizontal: true }),
      ]}
    >
      {text}
    </Text>
  );
  const heading = <Text modifiers={[headingFont, foregroundStyle(colors.text)]}>Today</Text>;
  const caption = data(face.caption, face.overdue ? 'danger' : 'quiet', 11);
  const symbol =
    face.state === 'clear' ? (
      <Image systemName="checkmark.circle" size={38} color={colors.done} />
    ) : (
      <Image systemName="arrow.right.circle" size={38} color={colors.quiet} />
    );

  const row = (task: FaceRow, index: number) => (
    <HStack
      key={index}
      spacing={8}
      modifiers={[frame({ maxHeight: 24 }), accessibilityElement(), accessibilityLabel(task.spoken)]}
    >
      <Image
        systemName="circle"
        color={colors[task.ringTone]}
        modifiers={[font({ size: 12, weight: 'bold' })]}
      />
      <Text
        modifiers={[
          font({ size: 13, weight: 'medium' }),
          foregroundStyle(colors.text),
          lineLimit(1),
          privacySensitive(),
        ]}
      >
        {task.title}
      </Text>
      <Spacer minLength={0} />
      {data(task.label, task.labelTone, 11)}
    </HStack>
  );

  const linkedRow = (task: FaceRow, index: number) =>
    task.key ? (
      <Link key={index} destination={links.task + task.key}>
        {row(task, index)}
      </Link>
    ) : (
      row(task, index)
    );

  const small = () => (
    <VStack
      alignment="leading"
      modifiers={[
        padding({ horizontal: 16, vertical: 18 }),
        accessibilityElement(),
        accessibilityLabel(face.spoken),
      ]}
    >
      {heading}
      <Spacer minLength={0} />
      {face.state === 'tasks' ? (
        <Text
          modifiers={[
            font({ size: 52, weight: 'bold' }),
            foregroundStyle(colors.text),
            lineLimit(1),
            minimumScaleFactor(0.4),
          ]}
        >
          {face.count}
        </Text>
      ) : (
        symbol
      )}
      <Spacer minLength={0} />
      {caption}
    </VStack>
  );

  // The header is as tall as its touch target, so the rows tuck in under it.
  const wide = () => (
    <VStack spacing={-8} modifiers={[padding({ bottom: 12 })]}>
      <HStack spacing={0} modifiers={[padding({ leading: 16 })]}>
        <HStack
          spacing={8}
          alignment="firstTextBaseline"
          modifiers={[accessibilityElement(), accessibilityLabel(face.spoken)]}
        >
          {heading}
          {data(face.count, 'quiet', 12)}
          <Spacer />
          {face.overdue && caption}
        </HStack>
        <Link destination={links.add} modifiers={[accessibilityLabel('Add a task')]}>
          <Image
            systemName="plus"
            size={16}
            color={colors.accent}
            modifiers={[frame({ width: 44, height: 44 })]}
          />
        </Link>
      </HStack>
      {face.state === 'tasks' ? (
        <VStack spacing={0} modifiers={[padding({ horizontal: 16 })]}>
          {face.rows.map(linkedRow)}
        </VStack>
      ) : (
        <VStack spacing={8} modifiers={[frame({ maxHeight: Infinity }), accessibilityHidden()]}>
          {symbol}
          {caption}
        </VStack>
      )}
    </VStack>
  );

  return (
    <VStack modifiers={[fill, card, widgetURL(links.today)]}>
      {environment.widgetFamily === 'systemSmall' ? small() : wide()}
    </VStack>
  );
}
