import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from './Label';

export function PickerGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.group}>
      {!!title && (
        <Label kind="section" tone="quiet">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, paddingHorizontal: 16, paddingVertical: 7 },
});
