import { StyleSheet } from 'react-native';
import { Icon } from '../icons/Icon';
import { CheckIcon } from '../icons/glyphs';
import { borderOf, fillOf } from '../theme/colorStyles';
import { priorityTones } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Box } from '../ui/plain';

interface Props {
  completed: boolean;
  priority: string | null;
}

export function Ring({ completed, priority }: Props) {
  const color = usePalette()[completed ? 'done' : priorityTones(priority).ring];
  return (
    <Box style={[styles.ring, borderOf(color), completed && fillOf(color)]}>
      {completed && <Icon glyph={CheckIcon} tone="onFill" size={13} weight={3} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
