import type { ProblemCode } from '../../../modules/plaindue-device';
import { FileError, type FileProblem } from '../../saving/files/fileAccess';

const PROBLEMS: Record<string, FileProblem> = {
  ERR_MISSING: 'missing',
  ERR_REVOKED: 'revoked',
  ERR_NOT_DOWNLOADED: 'notDownloaded',
  ERR_TOO_LARGE: 'tooLarge',
  ERR_WHOLE_FILES_ONLY: 'wholeFilesOnly',
} satisfies Record<ProblemCode, FileProblem>;

const codeOf = (error: unknown): string =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';

export function throwFileError(error: unknown, fileName?: string): never {
  throw new FileError(PROBLEMS[codeOf(error)] ?? 'failed', fileName, error);
}
