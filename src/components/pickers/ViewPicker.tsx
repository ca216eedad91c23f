import { useState } from 'react';
import { View } from 'react-native';
import { closeSheet } from '../../data/sheets';
import { changeArrangement, scopeOf, useArrangement, useSavedView } from '../../data/tabView';
import { LAYOUT } from '../../theme/layout';
import type { TabId } from '../../todotxt/views/tabs';
import { Button } from '../../ui/Button';
import { PickerGroup } from '../../ui/PickerGroup';
import { Choices } from '../../ui/Pill';
import { ScreenActions } from '../../ui/Screen';
import { FilterPill, useFilterNames } from '../list/FilterPills';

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

const FILTER_MODES = [
  [false, 'Show only'],
  [true, 'Leave out'],
] as const;

export function ViewPicker({ tab, viewId }: { tab: TabId; viewId?: string }) {
  const view = useSavedView(viewId);
  const arrangement = useArrangement(view);
  const names = useFilterNames({ tab, view }, MOST_FILTERS);
  const [excludes, setExcludes] = useState(false);
  return (
    <>
      <PickerGroup title="Sort by">
        <Choices
          label="Sort by"
          options={SORTS}
          value={arrangement.sortKey}
          onChoose={(sortKey) => changeArrangement(view, { sortKey })}
        />
        <Choices
          label="Direction"
          options={DIRECTIONS}
          value={arrangement.sortDir}
          onChoose={(sortDir) => changeArrangement(view, { sortDir })}
        />
      </PickerGroup>
      {tab === 'tasks' && (
        <PickerGroup title="Group by">
          <Choices
            label="Group by"
            options={GROUPS}
            value={arrangement.groupBy}
            onChoose={(groupBy) => changeArrangement(view, { groupBy })}
          />
        </PickerGroup>
      )}
      {names.length > 0 && (
        <PickerGroup title="Filter">
          <Choices
            label="Names that you tap"
            options={FILTER_MODES}
            value={excludes}
            onChoose={(mode) => setExcludes(mode)}
          />
          <View style={LAYOUT.pills}>
            {names.map(({ name }) => (
              <FilterPill key={name} scope={scopeOf({ tab, view })} name={name} excludes={excludes} />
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
