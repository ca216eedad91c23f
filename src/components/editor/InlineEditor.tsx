import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useCalendar } from '../../data/calendar';
import { cancelEditing, finishEditing, submitDraft, typeInDraft, useDraft } from '../../data/editing';
import { showTaskDetail } from '../../data/navigation';
import { EllipsisIcon, XIcon } from '../../icons/glyphs';
import { editedLines } from '../../todotxt/line/typing';
import { IconButton, TextButton } from '../../ui/Button';
import { shieldTaps } from '../../ui/underTheFinger';
import { TOOL_BUTTON } from './EditorTools';
import { LineEditor } from './LineEditor';

/** The editor is taller than its row, so closing it moves the rows below. */
function close(how: () => void) {
  how();
  shieldTaps();
}

export function InlineEditor() {
  const field = useRef<TextInput>(null);
  const draft = useDraft((state) => state.draft);
  const today = useCalendar((calendar) => calendar.today);
  if (!draft) return null;
  // By the time that the focus is known to have left, another row's editor may be open.
  const onLeave = () => useDraft.getState().draft?.taskId === draft.taskId && finishEditing();
  return (
    <LineEditor
      inRow
      field={field}
      label="Edit task line"
      typed={draft.typed}
      original={draft.base}
      meaning={editedLines(draft.typed, draft.base, today)}
      onChange={typeInDraft}
      onSubmit={submitDraft}
      onLeave={onLeave}
      onEscape={cancelEditing}
    >
      <IconButton
        {...TOOL_BUTTON}
        label="Task details"
        icon={EllipsisIcon}
        onPress={() => showTaskDetail(draft.taskId)}
      />
      <IconButton {...TOOL_BUTTON} label="Cancel edit" icon={XIcon} onPress={() => close(cancelEditing)} />
      <TextButton label="Done" onPress={() => close(submitDraft)} />
    </LineEditor>
  );
}
