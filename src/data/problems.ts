import { FileError, type FileProblem, MAX_FILE_BYTES } from '../saving/files/fileAccess';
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
    'It has another encoding, or holds zero bytes. Save it again from a text editor. It has not been changed.',
  ],
  failed: (file) => [`${file} could not be read or written`, 'The storage may be full or read-only.'],
};

export const asFileError = (error: unknown) =>
  error instanceof FileError ? error : new FileError('failed', undefined, error);

export function explain(error: unknown): { cause: string; advice: string } {
  const { problem, fileName } = asFileError(error);
  const [cause, advice] = WORDS[problem](fileName);
  return { cause, advice };
}

/** Turns an action on files into one that tells the user why it failed. */
export function withErrorToast<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  return async (...args: Args): Promise<void> => {
    try {
      await action(...args);
    } catch (error) {
      const { cause, advice } = explain(error);
      showToast({ message: `${cause}. ${advice}`, failure: true });
    }
  };
}
