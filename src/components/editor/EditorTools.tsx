import type { PropsWithChildren } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { LineField } from '../../data/sheets';
import { AtSignIcon, BellIcon, CalendarIcon, FlagIcon, PlusIcon, RepeatIcon } from '../../icons/glyphs';
import { LAYOUT, TOUCH } from '../../theme/layout';
import { IconButton } from '../../ui/Button';

interface Props extends PropsWithChildren {
  withReminder: boolean;
  onPick(field: LineField, press: GestureResponderEvent): void;
  onPriority(): void;
  onSign(sign: string): void;
}

/** The look of a button in the row of tools. Only the narrowest phones squeeze them. */
export const TOOL_BUTTON = {
  tone: 'second',
  style: { flexBasis: TOUCH, flexShrink: 1, minWidth: 24 },
} as const;

export function EditorTools({ withReminder, onPick, onPriority, onSign, children }: Props) {
  return (
    <View style={[LAYOUT.row, styles.tools]}>
      <IconButton
        {...TOOL_BUTTON}
        label="Due date"
        icon={CalendarIcon}
        onPress={(press) => onPick('due', press)}
      />
      {withReminder && (
        <IconButton
          {...TOOL_BUTTON}
          label="Reminder"
          icon={BellIcon}
          onPress={(press) => onPick('reminder', press)}
        />
      )}
      <IconButton {...TOOL_BUTTON} label="Priority" icon={FlagIcon} onPress={onPriority} />
      <IconButton
        {...TOOL_BUTTON}
        label="Repeat"
        icon={RepeatIcon}
        onPress={(press) => onPick('repeat', press)}
      />
      <IconButton {...TOOL_BUTTON} label="Project" icon={PlusIcon} onPress={() => onSign('+')} />
      <IconButton {...TOOL_BUTTON} label="Context" icon={AtSignIcon} onPress={() => onSign('@')} />
      <View style={LAYOUT.fill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: 2 },
});
