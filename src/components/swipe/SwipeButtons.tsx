import { StyleSheet } from 'react-native';
import { Icon } from '../../icons/Icon';
import { fillOf } from '../../theme/colorStyles';
import { usePalette } from '../../theme/usePalette';
import type { TaskLine } from '../../todotxt/line/taskLine';
import { Label } from '../../ui/Label';
import { Tap } from '../../ui/Tap';
import { useCloseOnBack } from '../../ui/backButton';
import { Box } from '../../ui/plain';
import type { RowAction } from '../list/rowActions';
import { BUTTON_WIDTH } from './swipeRules';
import { closeSwipedRow } from './swipedRow';

interface Props extends Pick<RowAction, 'side'> {
  task: TaskLine;
  actions: readonly RowAction[];
}

export function SwipeButtons({ task, side, actions }: Props) {
  const palette = usePalette();
  useCloseOnBack('swipe', closeSwipedRow);
  return (
    <Box style={[styles.buttons, { [side]: 0 }]}>
      {actions
        .filter((action) => action.side === side)
        .map(({ label, icon, fill, run }) => (
          <Tap
            key={label}
            filled
            style={[styles.button, fillOf(palette[fill])]}
            onPress={(press) => {
              run(task, press);
              closeSwipedRow();
            }}
          >
            <Icon glyph={icon} tone="onFill" size={18} />
            <Label kind="tab" tone="onFill" numberOfLines={1} allowFontScaling={false} style={styles.label}>
              {label}
            </Label>
          </Tap>
        ))}
    </Box>
  );
}

/** The right-hand buttons show through this, as it widens. */
export const UNCOVERING = { position: 'absolute', top: 0, bottom: 0, right: 0, overflow: 'hidden' } as const;

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  // The buttons have a fixed width, so their words keep one size.
  label: { fontSize: 11, lineHeight: 14 },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
