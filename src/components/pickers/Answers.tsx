import { StyleSheet, View } from 'react-native';
import { type Question, closeSheet } from '../../data/sheets';
import { CONTROL_RADIUS } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../../ui/Button';
import { Label } from '../../ui/Label';

export function Answers({ message, quote, answers, decline }: Question) {
  const { chip } = usePalette();
  return (
    <View style={styles.body}>
      {!!message && <Label tone="second">{message}</Label>}
      {!!quote && (
        <Label kind="data" selectable style={[styles.quote, { backgroundColor: chip }]}>
          {quote}
        </Label>
      )}
      {answers.map(({ label, run }, index) => (
        <Button
          key={label}
          label={label}
          solid={index === 0}
          onPress={() => {
            closeSheet();
            run();
          }}
        />
      ))}
      <Button label={decline} tone="second" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
  quote: { padding: 12, borderRadius: CONTROL_RADIUS, overflow: 'hidden', writingDirection: 'ltr' },
});
