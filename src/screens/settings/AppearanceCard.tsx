import { StyleSheet, View } from 'react-native';
import { useScheme } from '../../components/Themed';
import { changeSettings, useSettings } from '../../data/stored/settings';
import { MoonIcon, PaletteIcon } from '../../icons/glyphs';
import { capitalised } from '../../lib/text';
import { LAYOUT, TOUCH } from '../../theme/layout';
import { COLOR_MODES, THEME_NAMES, paletteOf } from '../../theme/palette';
import { RowCard } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldRow';
import { Choices } from '../../ui/Pill';
import { Tap } from '../../ui/Tap';

const MODES = COLOR_MODES.map((mode) => [mode, capitalised(mode)] as const);

export function AppearanceCard() {
  const { theme, colorMode } = useSettings();
  const scheme = useScheme();
  return (
    <RowCard>
      <FieldRow icon={PaletteIcon} label="Theme">
        <View role="radiogroup" aria-label="Theme" style={[LAYOUT.pills, styles.swatches]}>
          {THEME_NAMES.map((name) => {
            const { accent } = paletteOf(name, scheme);
            return (
              <Tap
                key={name}
                role="radio"
                aria-label={capitalised(name)}
                aria-checked={name === theme}
                onPress={() => changeSettings({ theme: name })}
                style={[styles.target, LAYOUT.centred]}
              >
                <View style={[styles.halo, { borderColor: name === theme ? accent : 'transparent' }]}>
                  <View style={[styles.swatch, { backgroundColor: accent }]} />
                </View>
              </Tap>
            );
          })}
        </View>
      </FieldRow>
      <FieldRow icon={MoonIcon} label="Mode">
        <Choices
          label="Mode"
          options={MODES}
          value={colorMode}
          onChoose={(mode) => changeSettings({ colorMode: mode })}
        />
      </FieldRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -6 },
  target: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2 },
  halo: { padding: 2, borderWidth: 2, borderRadius: 17 },
  swatch: { width: 26, height: 26, borderRadius: 13 },
});
