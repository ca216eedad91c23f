import { StyleSheet } from 'react-native';
import { Icon } from '../icons/Icon';
import { CheckIcon, MinusIcon } from '../icons/glyphs';
import { LAYOUT } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { Box } from './plain';

/** The box of something that can be selected, as opposed to a task's ring. */
export function CheckSquare({ checked }: { checked: boolean | 'mixed' }) {
  const { accent, ring } = usePalette();
  return (
    <Box
      style={[
        styles.square,
        LAYOUT.centred,
        checked ? { borderColor: accent, backgroundColor: accent } : { borderColor: ring },
      ]}
    >
      {checked && (
        <Icon glyph={checked === 'mixed' ? MinusIcon : CheckIcon} tone="onFill" size={13} weight={3} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  square: { width: 20, height: 20, borderRadius: 5, borderWidth: 2 },
});
