import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { input } from '../device/input';
import { Icon } from '../icons/Icon';
import { CheckIcon, TriangleAlertIcon } from '../icons/glyphs';
import { fillOf } from '../theme/colorStyles';
import { CONTROL_RADIUS, GUTTER, TOUCH } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { TextButton } from './Button';
import { Label } from './Label';
import { useAfterPaint } from './afterPaint';
import { Box } from './plain';
import { type Toast, useToast } from './toast';

/** How much a scrolling view leaves free at its end, so that the toast never hides its last row. */
export const TOAST_ROOM = 64;

const ToastCard = memo(function ToastCard({ toast, gap }: { toast: Toast; gap: number }) {
  return (
    <Box style={[styles.toast, fillOf(usePalette().text), { marginBottom: gap }]}>
      <Icon glyph={toast.failure ? TriangleAlertIcon : CheckIcon} tone="onFill" size={18} weight={2.2} />
      <Box style={styles.message}>
        <Label kind="choice" tone="onFill" style={styles.words}>
          {toast.message}
        </Label>
        {toast.offer && <TextButton small tone="accentTint" {...toast.offer} style={styles.offer} />}
      </Box>
      {toast.undo && <TextButton small label="Undo" tone="onFill" onPress={toast.undo} />}
    </Box>
  );
});

/** `gap` is left free below it. */
export function ToastBar({ gap }: { gap: number }) {
  const latest = useToast((state) => state.toast);
  // It comes a frame after the change that it reports, and goes at once.
  const toast = useAfterPaint(latest);

  return (
    <View role="status" {...input.keepsFieldFocus} style={styles.place}>
      {latest && toast && <ToastCard toast={toast} gap={gap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: TOUCH,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: CONTROL_RADIUS,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)',
  },
  message: { flex: 1, paddingHorizontal: 4 },
  words: { paddingVertical: 10, paddingHorizontal: 8 },
  offer: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -14 },
});
