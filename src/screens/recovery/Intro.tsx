import { StyleSheet } from 'react-native';
import { Label } from '../../ui/Label';

export const Intro = ({ children }: { children: string }) => (
  <Label kind="small" tone="second" style={styles.intro}>
    {children}
  </Label>
);

const styles = StyleSheet.create({
  intro: { paddingHorizontal: 18, paddingBottom: 10 },
});
