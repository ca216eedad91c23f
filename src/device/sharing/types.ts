import type { Bytes } from '../../saving/files/fileAccess';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Bytes>;
}

export interface Sharing {
  /** Hands exactly these bytes to the share sheet, or to the browser as a download. */
  exportFile(name: string, bytes: Bytes): Promise<void>;
  /** Null when the user cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
