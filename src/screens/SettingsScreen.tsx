import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { shareErrorLog } from '../data/actions/importExport';
import { useErrorLog } from '../data/stored/errorLog';
import { changeSettings, useSettings } from '../data/stored/settings';
import { ArchiveIcon, BugIcon, CalendarPlusIcon, CircleHelpIcon } from '../icons/glyphs';
import { RowCard } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Label } from '../ui/Label';
import { Screen, ScreenScroll, TitleBar } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import type { PageProps } from './routes';
import { AppearanceCard } from './settings/AppearanceCard';
import { FilesCard } from './settings/FilesCard';
import { RemindersCard } from './settings/RemindersCard';
import { SwitchRow } from './settings/SwitchRow';

export function SettingsScreen({ navigation }: PageProps<'Settings'>) {
  const { addCreationDate, autoArchive } = useSettings();
  const errors = useErrorLog(({ entries }) => entries.length);
  return (
    <Screen>
      <TitleBar title="Settings" onBack={navigation.goBack} />
      <ScreenScroll>
        <SectionTitle title="Appearance" />
        <AppearanceCard />
        <SectionTitle title="Tasks" />
        <RowCard>
          <SwitchRow
            icon={CalendarPlusIcon}
            label="Add creation date"
            on={addCreationDate}
            onChange={(on) => changeSettings({ addCreationDate: on })}
          />
          <SwitchRow
            icon={ArchiveIcon}
            label="Archive on completion"
            on={autoArchive}
            onChange={(on) => changeSettings({ autoArchive: on })}
          />
        </RowCard>
        <SectionTitle title="Reminders" />
        <RemindersCard />
        <SectionTitle title="Files" />
        <FilesCard />
        <SectionTitle title="Support" />
        <RowCard>
          <FieldRow icon={CircleHelpIcon} label="Help" onPress={() => navigation.navigate('Help')} />
          <FieldRow
            icon={BugIcon}
            label="Share the error log"
            note="It holds none of your tasks"
            value={String(errors)}
            onPress={shareErrorLog}
          />
        </RowCard>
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
