import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useGestureParts } from '../components/laterParts';
import { useSheets } from '../data/sheets';
import { useReadFailure } from '../data/todoFile';
import { hideSplash } from '../device/frame';
import { Pages } from './Pages';
import { HiddenWhen } from './Scene';
import { lazyScreen, usePreloading } from './lazyScreen';

const BlockedScreen = lazyScreen((screens) => screens.BlockedScreen);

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
  useEffect(hideSplash, []);
  useEffect(() => {
    if (blocked) Keyboard.dismiss();
  }, [blocked]);

  return (
    <>
      <HiddenWhen hidden={blocked}>
        <Pages />
      </HiddenWhen>
      {blocked && (
        <View style={StyleSheet.absoluteFill}>
          <BlockedScreen error={failure} />
        </View>
      )}
      <Sheets />
    </>
  );
}
