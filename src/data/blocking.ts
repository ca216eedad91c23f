/** When the current list's file cannot be read, a screen covers the app. This decides when. */
import { create } from 'zustand';
import type { FileError } from '../saving/files/fileAccess';
import { useListStates } from './listStates';

const TYPING_PAUSE_MS = 2500;

const useBlocking = create<{ isTyping: boolean; dismissed: FileError | null }>(() => ({
  isTyping: false,
  dismissed: null,
}));

let typingTimer: ReturnType<typeof setTimeout> | undefined;

/** The screen waits for a pause, so that it never takes a field away in mid-word. */
export function noteTyping(): void {
  clearTimeout(typingTimer);
  typingTimer = setTimeout(() => useBlocking.setState({ isTyping: false }), TYPING_PAUSE_MS);
  if (!useBlocking.getState().isTyping) useBlocking.setState({ isTyping: true });
}

export function useBlockingError(): FileError | null {
  const error = useListStates(({ all, current }) =>
    all.length && current?.status.kind === 'unreadable' ? current.status.error : null,
  );
  return useBlocking(({ isTyping, dismissed }) => (isTyping || dismissed === error ? null : error));
}

/** Until the cause changes, or the user asks for the screen again. */
export const keepWorking = (error: FileError) => useBlocking.setState({ dismissed: error });

export const showBlockingScreen = () => useBlocking.setState({ dismissed: null, isTyping: false });
