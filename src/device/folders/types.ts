import type { Folder } from '../../saving/files/fileAccess';

export interface DeviceFolder extends Folder {
  /** What the user calls it, such as "Notes". */
  readonly label: string;
  /** Set when the user gave access to one file, and not to its folder. */
  readonly onlyFile?: string;
  /** Only the adapter that made it knows what this is. */
  readonly address: unknown;
  /** Makes this the folder that `recall` gives for the key. */
  remember(key: string): Promise<void>;
  /** Whether the file of this name here, and in `other`, is one file. */
  holdsSameFile(other: DeviceFolder, name: string): Promise<boolean>;
  /** Calls back whenever its files may have changed. Returns the way to stop. */
  watch(onChange: () => void): () => void;
  /** Browsers only: asks for permission again. Must be called from a tap. */
  reconnect?(): Promise<void>;
}

/** Each method answers null when there is no folder, or the user cancelled. */
export interface Folders {
  /** False in a browser that has no pickers. */
  readonly canPick: boolean;
  /** A remembered folder, even if it is out of reach: its methods then say why. */
  recall(key: string): Promise<DeviceFolder | null>;
  forget(key: string): Promise<void>;
  /** Where "Create new todo.txt" puts the file. */
  forNewFile(): Promise<DeviceFolder | null>;
  pick(): Promise<DeviceFolder | null>;
  pickFile(): Promise<DeviceFolder | null>;
}

/** Where a list is said to be when its folder is unknown. */
export const SINGLE_FILE_LABEL = 'Single file';
