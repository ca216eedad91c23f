import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { cancelEditing, finishEditing, startEditing, typeInDraft, useEditing } from '../../data/editing';
import { EllipsisIcon } from '../../icons/glyphs';
import { editedLines } from '../../todotxt/line/typing';
import { IconButton, TextButton } from '../../ui/Button';
import { LineEditor } from './LineEditor';

const finish = () => finishEditing();

export function InlineEditor({ id }: { id: number }) {
  const field = useRef<TextInput>(null);
  const draft = useEditing((state) => state.draft);
  const today = useCalendar((calendar) => calendar.today);
  return (
    <LineEditor
      inRow
      field={field}
      label="Edit task line"
      text={draft}
      meaning={editedLines(draft, today)}
      onChangeText={typeInDraft}
      onSubmit={finish}
      onLeave={finish}
      onEscape={cancelEditing}
    >
      <IconButton
        tone="second"
        label="Task details"
        icon={EllipsisIcon}
        onPress={() => startEditing(id, 'detail')}
      />
      <TextButton label="Done" onPress={finish} />
    </LineEditor>
  );
}
