import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSheetPart } from '../components/pickers/lazySheet';
import { useBlockingError } from '../data/blocking';
import { useSheets } from '../data/sheets';
import { hideSplash } from '../device/frame';
import { input } from '../device/input';
import { LAYOUT } from '../theme/layout';
import { TapShield, holdLayout, shieldTaps } from '../ui/underTheFinger';
import { Pages } from './Pages';
import { HiddenWhen } from './Scene';
import { lazyScreen, usePreloading } from './lazyScreen';

const BlockedScreen = lazyScreen((screens) => screens.BlockedScreen);

function Sheets() {
  const open = useSheets((sheets) => sheets.open);
  const part = useSheetPart(!!open);
  return open && part && <part.OpenSheet sheet={open.sheet} anchor={open.anchor} />;
}

/** The pages, and what can cover them. */
export function Root() {
  const failure = useBlockingError();
  const blocked = !!failure;
  usePreloading();
  useEffect(hideSplash, []);
  useEffect(() => {
    if (!blocked) return;
    Keyboard.dismiss();
    shieldTaps();
    return shieldTaps;
  }, [blocked]);

  return (
    <View style={LAYOUT.fill} {...input.onAnyTouch(holdLayout)}>
      <HiddenWhen hidden={blocked}>
        <Pages />
      </HiddenWhen>
      {blocked && (
        <View style={StyleSheet.absoluteFill}>
          <BlockedScreen error={failure} />
        </View>
      )}
      <Sheets />
      <TapShield />
    </View>
  );
}
