import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { startSelecting } from '../../data/selection';
import { openSheet } from '../../data/sheets';
import { useShortcuts } from '../../data/shortcuts';
import { setSearch, useSearch } from '../../data/tabView';
import { Icon } from '../../icons/Icon';
import {
  CircleHelpIcon,
  ListChecksIcon,
  SearchIcon,
  SettingsIcon,
  SlidersHorizontalIcon,
} from '../../icons/glyphs';
import { CONTROL_RADIUS, TOUCH, useIsWide } from '../../theme/layout';
import { TYPE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import type { TabId } from '../../todotxt/views/tabs';
import { IconButton, TextButton } from '../../ui/Button';
import { TitleBar } from '../../ui/Screen';
import { useCloseOnBack } from '../../ui/backButton';
import { shieldTaps } from '../../ui/underTheFinger';
import { usePages } from '../routes';

interface Props {
  title: string;
  note: string;
  tab: TabId | 'archive';
  viewId?: string;
}

/** A tab's title and tools, which turn into a search field. */
export function TabHeader({ title, note, tab, viewId }: Props) {
  const { card, accent, text, quiet } = usePalette();
  const pages = usePages();
  const wide = useIsWide();
  const field = useRef<TextInput>(null);
  const query = useSearch((search) => search[tab]);

  const stopSearching = () => {
    setSearch(tab, null);
    shieldTaps();
  };
  const startSearching = () => {
    setSearch(tab, query ?? '');
    field.current?.focus();
    shieldTaps();
  };
  useCloseOnBack('search', query !== null && stopSearching);
  useShortcuts({ search: startSearching });

  const selectButton = tab !== 'archive' && (
    <IconButton label="Select tasks" icon={ListChecksIcon} onPress={startSelecting} />
  );
  if (query !== null) {
    return (
      <TitleBar>
        <View style={[styles.box, { backgroundColor: card, borderColor: accent }]}>
          <Icon glyph={SearchIcon} size={18} />
          <TextInput
            ref={field}
            // A search that comes back with its text, as after a selection, leaves the keyboard down.
            autoFocus={!query}
            aria-label="Search tasks"
            placeholder={`Search ${title}`}
            placeholderTextColor={quiet}
            cursorColor={accent}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={(typed) => setSearch(tab, typed)}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && stopSearching()}
            style={[TYPE.field, styles.field, { color: text }]}
          />
        </View>
        {selectButton}
        <TextButton label="Cancel" onPress={stopSearching} />
      </TitleBar>
    );
  }
  return (
    <TitleBar
      title={title}
      note={note}
      menu={{
        label: 'Views and lists',
        onPress: (press) => openSheet({ kind: 'viewsAndLists', tab, viewId }, press),
      }}
    >
      <IconButton label="Search" icon={SearchIcon} onPress={startSearching} />
      {selectButton}
      {tab !== 'archive' && (tab !== 'upcoming' || wide) && (
        <IconButton
          label="View options"
          icon={SlidersHorizontalIcon}
          onPress={(press) => openSheet({ kind: 'view', tab, viewId }, press)}
        />
      )}
      {wide ? (
        <IconButton label="Help" icon={CircleHelpIcon} onPress={() => pages.navigate('Help')} />
      ) : (
        <IconButton label="Settings" icon={SettingsIcon} onPress={() => pages.navigate('Settings')} />
      )}
    </TitleBar>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -4,
    marginRight: 4,
    paddingLeft: 12,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
  },
  field: { flex: 1, minWidth: 0, minHeight: TOUCH - 4, paddingVertical: 0, paddingHorizontal: 10 },
});
