export const DEFAULT_FILE_NAME = 'todo.txt';

/** The two files of a list. */
export interface ListFiles {
  todo: string;
  done: string;
}

export type FileKind = keyof ListFiles;

export const sameFileName = (one: string, other: string) => one.toLowerCase() === other.toLowerCase();

/** The name as the folder spells it, if the folder has it. */
export const nameAmong = (names: readonly string[], wanted: string) =>
  names.includes(wanted) ? wanted : names.find((name) => sameFileName(name, wanted));

/** todo.txt has done.txt, work.todo.txt has work.done.txt, and shopping.txt has shopping.done.txt. */
export function archiveNameFor(name: string): string {
  const stem = name.replace(/\.txt$/i, '').replace(/(^|\.)todo$/i, '');
  return stem ? `${stem}.done.txt` : 'done.txt';
}

const NOT_A_LIST = /(^|\.)done\.txt$|^report\.txt$|conflict|^\./i;

/** The files of a folder that may be offered as lists, todo.txt first. */
export const listCandidates = (names: readonly string[]) =>
  names
    .filter((name) => /\.txt$/i.test(name) && !NOT_A_LIST.test(name))
    .sort(
      (one, other) =>
        Number(sameFileName(other, DEFAULT_FILE_NAME)) - Number(sameFileName(one, DEFAULT_FILE_NAME)) ||
        (one.toLowerCase() < other.toLowerCase() ? -1 : 1),
    );

const LONGEST_FILE_NAME = 80;

export const asFileName = (typed: string) => typed.trim().replace(/(\.txt)?$/i, (ending) => ending || '.txt');

/** Why a typed name will not do for a new list or archive, or null if it will. */
export function fileNameFault(typed: string, kind: FileKind, taken: readonly string[]): string | null {
  const name = asFileName(typed);
  if (name.startsWith('.')) return typed.trim() ? 'A name cannot start with a dot' : 'Enter a name';
  if (/[/\\:*?"<>|\0-\x1f]/.test(name)) return 'A name cannot hold / \\ : * ? " < > or |';
  if (name.length > LONGEST_FILE_NAME) return `A name can have up to ${LONGEST_FILE_NAME} characters`;
  if (kind === 'todo' && NOT_A_LIST.test(name))
    return 'That name is kept for archives, reports and conflict copies';
  return nameAmong(taken, name) ? `${nameAmong(taken, name)} is already in this folder` : null;
}
