import type { PropsWithChildren } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { LineField } from '../../data/sheets';
import { AtSignIcon, CalendarIcon, FlagIcon, PlusIcon, RepeatIcon } from '../../icons/glyphs';
import { LAYOUT, TOUCH } from '../../theme/layout';
import { IconButton } from '../../ui/Button';

interface Props extends PropsWithChildren {
  onPick(field: LineField, press: GestureResponderEvent): void;
  onPriority(): void;
  onSign(sign: string): void;
}

export function EditorTools({ onPick, onPriority, onSign, children }: Props) {
  const tool = { tone: 'second', style: styles.tool } as const;
  return (
    <View style={[LAYOUT.row, styles.tools]}>
      <IconButton {...tool} label="Due date" icon={CalendarIcon} onPress={(press) => onPick('due', press)} />
      <IconButton {...tool} label="Priority" icon={FlagIcon} onPress={onPriority} />
      <IconButton {...tool} label="Repeat" icon={RepeatIcon} onPress={(press) => onPick('repeat', press)} />
      <IconButton {...tool} label="Project" icon={PlusIcon} onPress={() => onSign('+')} />
      <IconButton {...tool} label="Context" icon={AtSignIcon} onPress={() => onSign('@')} />
      <View style={LAYOUT.fill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: 2 },
  // Only the narrowest phones squeeze them.
  tool: { flexBasis: TOUCH, flexShrink: 1, minWidth: 24 },
});
