import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useGestureParts } from '../components/laterParts';
import { useSheets } from '../data/sheets';
import { useReadFailure } from '../data/todoFile';
import { revealApp } from '../device/frame';
import { Pages } from './Pages';
import { Veil } from './Scene';
import { later, usePreloading } from './lazyScreen';

const BlockedScreen = later((screens) => screens.BlockedScreen);

function Sheets() {
  const open = useSheets((sheets) => sheets.open);
  const parts = useGestureParts(!!open);
  return open && parts && <parts.OpenSheet sheet={open.sheet} anchor={open.anchor} />;
}

/** The pages, and what can cover them. */
export function Root() {
  const failure = useReadFailure();
  const blocked = !!failure;
  usePreloading();
  useEffect(revealApp, []);
  useEffect(() => {
    if (blocked) Keyboard.dismiss();
  }, [blocked]);

  return (
    <>
      <Veil hidden={blocked}>
        <Pages />
      </Veil>
      {blocked && (
        <View style={StyleSheet.absoluteFill}>
          <BlockedScreen error={failure} />
        </View>
      )}
      <Sheets />
    </>
  );
}
