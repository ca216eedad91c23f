import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { InViewContext, useInView } from '../ui/inView';

/** Hides what is out of view from the eye, the keyboard and assistive tools. It keeps its size, which lists need. */
export function HiddenWhen({ hidden, children }: PropsWithChildren<{ hidden: boolean }>) {
  const inView = useInView() && !hidden;
  return (
    <View collapsable={false} aria-hidden={hidden} style={[StyleSheet.absoluteFill, hidden && styles.hidden]}>
      <InViewContext value={inView}>{children}</InViewContext>
    </View>
  );
}

const Scene = ({ children }: PropsWithChildren) => (
  <HiddenWhen hidden={!useIsFocused()}>{children}</HiddenWhen>
);

export const sceneLayout = ({ children }: { children: ReactElement }) => <Scene>{children}</Scene>;

const styles = StyleSheet.create({
  // A phone's navigator hides the screen itself, once it has slid away.
  hidden: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
