import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { ArchiveIcon, CalendarPlusIcon } from '../icons/glyphs';
import { RowCard } from '../ui/Card';
import { Label } from '../ui/Label';
import { Screen, ScreenScroll, TitleBar } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import type { PageProps } from './routes';
import { AppearanceCard } from './settings/AppearanceCard';
import { FilesCard } from './settings/FilesCard';
import { RemindersCard } from './settings/RemindersCard';
import { SwitchRow } from './settings/SwitchRow';

export function SettingsScreen({ navigation }: PageProps<'Settings'>) {
  return (
    <Screen>
      <TitleBar title="Settings" onBack={navigation.goBack} />
      <ScreenScroll>
        <SectionTitle title="Appearance" />
        <AppearanceCard />
        <SectionTitle title="Tasks" />
        <RowCard>
          <SwitchRow icon={CalendarPlusIcon} label="Add creation date" setting="addCreationDate" />
          <SwitchRow icon={ArchiveIcon} label="Archive on completion" setting="autoArchive" />
        </RowCard>
        <SectionTitle title="Reminders" />
        <RemindersCard />
        <SectionTitle title="Files" />
        <FilesCard />
        <Label kind="chip" tone="quiet" style={styles.version}>
          {`Plaindue ${Constants.expoConfig?.version} · collects no data`}
        </Label>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { margin: 16, textAlign: 'center' },
});
