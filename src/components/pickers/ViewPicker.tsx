import { View } from 'react-native';
import { type TabId, changeSettings, useSettings } from '../../data/settings';
import { closeSheet } from '../../data/sheets';
import { LAYOUT } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { PickerGroup } from '../../ui/PickerGroup';
import { Choices } from '../../ui/Pill';
import { ScreenActions } from '../../ui/Screen';
import { FilterPill, useFilterChoices } from '../list/FilterPills';

const MOST_FILTERS = 200;

const SORTS = [
  ['priority', 'Priority'],
  ['due', 'Due date'],
  ['text', 'Text'],
  ['file', 'File order'],
] as const;

const DIRECTIONS = [
  ['asc', 'Ascending'],
  ['desc', 'Descending'],
] as const;

const GROUPS = [
  ['none', 'None'],
  ['priority', 'Priority'],
  ['due', 'Due'],
  ['project', 'Project'],
  ['context', 'Context'],
] as const;

export function ViewPicker({ list }: { list: TabId }) {
  const settings = useSettings();
  const filters = useFilterChoices(list, MOST_FILTERS);
  return (
    <>
      <PickerGroup title="Sort by">
        <Choices
          label="Sort by"
          options={SORTS}
          value={settings.sortKey}
          onChoose={(sortKey) => changeSettings({ sortKey })}
        />
        <Choices
          label="Direction"
          options={DIRECTIONS}
          value={settings.sortDir}
          onChoose={(sortDir) => changeSettings({ sortDir })}
        />
      </PickerGroup>
      {list === 'tasks' && (
        <PickerGroup title="Group by">
          <Choices
            label="Group by"
            options={GROUPS}
            value={settings.groupBy}
            onChoose={(groupBy) => changeSettings({ groupBy })}
          />
        </PickerGroup>
      )}
      {filters.length > 0 && (
        <PickerGroup title="Filter">
          <View style={LAYOUT.pills}>
            {filters.map(({ name, active }) => (
              <FilterPill key={name} list={list} name={name} active={active} />
            ))}
          </View>
        </PickerGroup>
      )}
      <ScreenActions>
        <Button solid label="Done" onPress={closeSheet} style={LAYOUT.grow} />
      </ScreenActions>
    </>
  );
}
