import { logError } from '../lib/errorLog';
import { type FileProblem, MAX_FILE_BYTES, asFileError } from '../saving/files/fileAccess';
import { showToast } from '../ui/toast';

const WORDS: Record<FileProblem, (file: string) => [cause: string, advice: string]> = {
  missing: (file) => [`${file} is missing`, 'It, or its folder, was moved, renamed or deleted.'],
  revoked: () => ['Access to the folder was revoked', 'Choose the folder again to give it back.'],
  needsPermission: () => [
    'The browser needs your permission again',
    'Reconnect, and allow access to the folder.',
  ],
  notDownloaded: (file) => [`${file} is not downloaded yet`, 'Check your connection and your sync app.'],
  timedOut: (file) => [
    `${file} timed out`,
    'The folder is not answering. Check your connection and your sync app.',
  ],
  tooLarge: (file) => [
    `${file} is over the ${MAX_FILE_BYTES / 1e6} MB limit`,
    'Move some of its lines to another file.',
  ],
  notUtf8: (file) => [
    `${file} is not UTF-8 text`,
    'It has another encoding, or a sync has filled it with zero bytes. Save it again from a text editor, or restore an earlier version. It has not been changed.',
  ],
  noJournal: () => ['Plaindue’s own storage is full', 'Free some space on this device.'],
  wholeFilesOnly: (file) => [`${file} could not be added to`, 'Try again.'],
  failed: (file) => [`${file} could not be read or written`, 'The storage may be full or read-only.'],
};

export function explain(error: unknown): { cause: string; advice: string } {
  const { problem, fileName } = asFileError(error);
  const [cause, advice] = WORDS[problem](fileName);
  return { cause, advice };
}

export function showError(error: unknown): void {
  const { cause, advice } = explain(error);
  showToast({ message: `${cause}. ${advice}`, failure: true });
}

/** Turns an action on files into one that tells the user why it failed. */
export function withErrorToast<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  return async (...args: Args): Promise<void> => {
    try {
      await action(...args);
    } catch (error) {
      logError('an action on files', error);
      showError(error);
    }
  };
}
