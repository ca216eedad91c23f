import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type TextPrompt, closeSheet } from '../../data/sheets';
import { LAYOUT } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { Label } from '../../ui/Label';
import { ScreenActions } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { Warning } from '../Chip';

/** Asks for one line of text. `children` stand between the field and the buttons. */
export function PromptForm({
  message,
  label,
  initial,
  submit,
  faultOf,
  onSubmit,
  children,
}: PropsWithChildren<Omit<TextPrompt, 'title'>>) {
  const [text, setText] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const fault = faultOf(text);
  const finish = () => {
    setHasTried(true);
    if (fault) return;
    closeSheet();
    onSubmit(text);
  };
  return (
    <>
      <View style={styles.body}>
        {!!message && <Label tone="second">{message}</Label>}
        <TextField
          autoFocus
          selectTextOnFocus
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={finish}
        />
        {fault && (hasTried || text !== initial) && <Warning text={fault} />}
        {children}
      </View>
      <ScreenActions>
        <Button label="Cancel" tone="second" onPress={closeSheet} style={LAYOUT.grow} />
        <Button solid label={submit} onPress={finish} style={LAYOUT.grow} />
      </ScreenActions>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: 16, paddingVertical: 6 },
});
