// A module runs when it is first used. This one is slow to start, so it runs as the sheets are preloaded.
import '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type Anchor, type LineField, type Sheet, closeSheet } from '../../data/sheets';
import { useIsWide } from '../../theme/layout';
import { Label } from '../../ui/Label';
import { TapShield } from '../../ui/underTheFinger';
import { AnchoredPanel } from './AnchoredPanel';
import { Answers } from './Answers';
import { DefaultReminderPicker } from './ClockPicker';
import { FieldPicker } from './FieldPicker';
import { NamesPicker } from './NamesPicker';
import { PromptForm } from './PromptForm';
import { RisingSheet } from './RisingSheet';
import { SaveViewForm } from './SaveViewForm';
import { ViewPicker } from './ViewPicker';
import { ViewsAndLists } from './ViewsAndLists';

const FIELD_TITLES: Record<LineField, string> = {
  priority: 'Priority',
  due: 'Due date',
  start: 'Start date',
  reminder: 'Reminder time',
  repeat: 'Repeat',
};

function contentOf(sheet: Sheet): [title: string, body: ReactElement] {
  switch (sheet.kind) {
    case 'field':
      return [FIELD_TITLES[sheet.field], <FieldPicker key={sheet.field} {...sheet} />];
    case 'view':
      return ['View options', <ViewPicker key="view" {...sheet} />];
    case 'names':
      return ['Projects and contexts', <NamesPicker key="names" {...sheet} />];
    case 'viewsAndLists':
      return ['Views and lists', <ViewsAndLists key="menu" {...sheet} />];
    case 'saveView':
      return ['Save view', <SaveViewForm key="saveView" {...sheet} />];
    case 'prompt':
      return [sheet.title, <PromptForm key={sheet.title} {...sheet} />];
    case 'question':
      return [sheet.title, <Answers key="question" {...sheet} />];
    case 'defaultReminder':
      return ['Default reminder time', <DefaultReminderPicker key="clock" />];
  }
}

export function OpenSheet({ sheet, anchor }: { sheet: Sheet; anchor: Anchor | null }) {
  // Only the sheet keeps clear of a tablet's keyboard and system bars.
  const wide = useIsWide() && Platform.OS === 'web';
  const [title, body] = contentOf(sheet);
  const content = (
    <>
      {sheet.kind !== 'viewsAndLists' && (
        <View style={styles.title}>
          <Label kind="heading" role="heading">
            {title}
          </Label>
          {'subject' in sheet && !!sheet.subject && (
            <Label kind="small" tone="second" numberOfLines={1}>
              {sheet.subject}
            </Label>
          )}
        </View>
      )}
      {body}
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={closeSheet}
          style={[StyleSheet.absoluteFill, anchor ? styles.faint : styles.dim]}
        />
        {anchor || wide ? (
          <AnchoredPanel anchor={anchor}>{content}</AnchoredPanel>
        ) : (
          <RisingSheet>{content}</RisingSheet>
        )}
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4 },
  dim: { backgroundColor: 'rgba(0, 0, 0, 0.45)', outlineWidth: 0 },
  faint: { backgroundColor: 'rgba(0, 0, 0, 0.14)', outlineWidth: 0 },
});
