import { StyleSheet, View } from 'react-native';
import { listIcon } from '../components/listIcon';
import { addList, askToRemoveList, setListInToday } from '../data/actions/listActions';
import { useCalendar } from '../data/calendar';
import { listLabel, listWithId, useListStates } from '../data/listStates';
import { statusLine } from '../data/saveStatus';
import { PlusIcon, SunIcon } from '../icons/glyphs';
import { LAYOUT } from '../theme/layout';
import { Button, TextButton } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Screen, ScreenActions, ScreenScroll, TitleBar } from '../ui/Screen';
import { Intro } from './recovery/Intro';
import type { PageProps } from './routes';
import { SwitchRow } from './settings/SwitchRow';

export function ListsScreen({ navigation }: PageProps<'Lists'>) {
  const region = useCalendar((calendar) => calendar.region);
  const states = useListStates(({ all }) => all);
  const actions = (
    <ScreenActions>
      <Button label="Add a list" icon={PlusIcon} onPress={addList} style={LAYOUT.grow} />
    </ScreenActions>
  );
  return (
    <Screen footer={actions}>
      <TitleBar title="Lists" onBack={navigation.goBack} />
      <ScreenScroll>
        <Intro>
          Today, Upcoming, reminders, the badge and widgets cover every list that is switched on here.
        </Intro>
        <View style={styles.cards}>
          {states.map((state) => {
            const { id, inToday } = state.record;
            const list = listWithId(id);
            return (
              list && (
                <RowCard key={id}>
                  <FieldRow icon={listIcon(state)} label={list.name} note={statusLine(state, region)}>
                    {states.length > 1 && (
                      <TextButton
                        label="Remove"
                        aria-label={`Remove ${listLabel(list)}`}
                        tone="danger"
                        onPress={() => askToRemoveList(list)}
                        style={styles.remove}
                      />
                    )}
                  </FieldRow>
                  <SwitchRow
                    icon={SunIcon}
                    label="Show in Today"
                    aria-label={`Show ${listLabel(list)} in Today`}
                    on={inToday}
                    onChange={(on) => setListInToday(list, on)}
                  />
                </RowCard>
              )
            );
          })}
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  remove: { marginHorizontal: -8 },
});
