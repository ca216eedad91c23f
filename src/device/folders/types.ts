import type { Folder } from '../../saving/files/fileAccess';

export interface DeviceFolder extends Folder {
  /** What the user calls it, such as "Notes". */
  readonly label: string;
  /** Makes this the folder that `recall` gives from now on. */
  remember(): Promise<void>;
  /** Calls back whenever its files may have changed. Returns the way to stop. */
  watch(onChange: () => void): () => void;
  /** Browsers only: asks for permission again. Must be called from a tap. */
  reconnect?(): Promise<void>;
}

/** Each method answers null when there is no folder, or the user cancelled. */
export interface Folders {
  /** False in a browser that has no folder picker. */
  readonly canPick: boolean;
  /** The remembered folder, even if it is out of reach: its methods then say why. */
  recall(): Promise<DeviceFolder | null>;
  /** Where "Create new todo.txt" puts the file. */
  forNewFile(): Promise<DeviceFolder | null>;
  pick(): Promise<DeviceFolder | null>;
}
