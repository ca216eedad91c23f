/** Errors that the app carries on from. A message can quote a task or name a file, so none is kept. */

export interface LoggedError {
  time: number;
  /** What the app was doing, as a fixed phrase. */
  during: string;
  /** The error's class and code, then its cause's. */
  kind: string;
  frames: string[];
}

const MOST_FRAMES = 4;

let listener: ((entry: LoggedError) => void) | undefined;

export const onLoggedError = (handler: typeof listener) => void (listener = handler);

function kindOf(error: unknown): string {
  const { name, problem, code, cause }: Record<string, unknown> = Object(error);
  const own = [name ?? typeof error, problem, code].filter((part) => part && /^\w+$/.test(String(part)));
  return own.join(' ') + (cause ? ` < ${kindOf(cause)}` : '');
}

export function logError(during: string, error: unknown): void {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.match(/[\w.-]+:\d+:\d+/g)?.slice(0, MOST_FRAMES) ?? [];
  listener?.({ time: Date.now(), during, kind: kindOf(error), frames });
}

/** For `.catch()`: logs the error and gives null in place of the result. */
export const logged = (during: string) => (error: unknown) => {
  logError(during, error);
  return null;
};
