/**
 * React Native for Web sets up layout events, responders and refs for every element, which is most of the cost of
 * a row. These take the same styles and do none of that. index.html has their base classes.
 */
import type { ComponentProps, MouseEvent } from 'react';
import { StyleSheet, type TextProps, type ViewProps } from 'react-native';
import { styled } from './webStyles';

export function Box({ style, accessible, ...props }: ComponentProps<'span'> & Pick<ViewProps, 'accessible'>) {
  return <span {...props} {...styled('box', style)} />;
}

const clamps: Record<number, object> = {};

function styledText(style: unknown, lines = 0) {
  if (lines < 2) return styled(lines ? 'words one-line' : 'words', style);
  clamps[lines] ??= StyleSheet.create({ only: { WebkitLineClamp: lines } as object }).only;
  return styled('words clamped', [clamps[lines], style]);
}

interface WordsProps
  extends
    ComponentProps<'span'>,
    Pick<TextProps, 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  onPress?(event: MouseEvent): void;
}

export function Words({
  style,
  numberOfLines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  onPress,
  ...props
}: WordsProps) {
  const onClick = (event: MouseEvent) => {
    event.stopPropagation();
    onPress?.(event);
  };
  return (
    <span
      aria-level={props.role === 'heading' ? 1 : undefined}
      tabIndex={props.role === 'link' ? 0 : undefined}
      onClick={onPress && onClick}
      {...props}
      {...styledText(style, numberOfLines)}
    />
  );
}
