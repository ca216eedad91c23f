import {
  type Bytes,
  FileError,
  type FileProblem,
  MAX_FILE_BYTES,
  sameBytes,
} from '../../saving/files/fileAccess';
import type { DeviceFolder } from './types';

const POLL_MS = 2000;
const READ_ATTEMPTS = 5;

const isNamed = (error: unknown, ...names: string[]) =>
  error instanceof DOMException && names.includes(error.name);

async function readBytes(
  directory: FileSystemDirectoryHandle,
  name: string,
  attempt = 1,
): Promise<Bytes | null> {
  try {
    const file = await (await directory.getFileHandle(name)).getFile();
    if (file.size > MAX_FILE_BYTES) throw new FileError('tooLarge', name);
    return new Uint8Array(await file.arrayBuffer());
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return null;
    // A File is tied to the content that it was taken with, and another writer just replaced that.
    if (isNamed(error, 'NotReadableError') && attempt < READ_ATTEMPTS)
      return readBytes(directory, name, attempt + 1);
    throw error;
  }
}

/** The stream fills a temporary file, which closing renames over the real one. */
async function writeBytes(
  directory: FileSystemDirectoryHandle,
  name: string,
  bytes: Bytes,
  expected: Bytes | null,
) {
  const handle = await directory.getFileHandle(name, { create: !expected });
  const stream = await handle.createWritable();
  let unchanged = false;
  try {
    await stream.write(bytes);
    unchanged = sameBytes(await readBytes(directory, name), expected ?? new Uint8Array());
  } finally {
    await (unchanged ? stream.close() : stream.abort());
  }
  return unchanged;
}

function watch(directory: FileSystemDirectoryHandle, onChange: () => void) {
  // Polling goes on beside the observer, which says nothing of network drives and stops with its permission.
  const observer = window.FileSystemObserver && new window.FileSystemObserver(onChange);
  const timer = setInterval(() => document.hidden || onChange(), POLL_MS);
  observer?.observe(directory).catch(() => {});
  return () => {
    clearInterval(timer);
    observer?.disconnect();
  };
}

export function browserFolder(
  directory: FileSystemDirectoryHandle,
): Omit<DeviceFolder, 'label' | 'remember'> {
  async function problemOf(error: unknown): Promise<FileProblem> {
    if (isNamed(error, 'NotFoundError')) return 'missing';
    const permission = await directory.queryPermission?.({ mode: 'readwrite' });
    return permission === 'prompt' ? 'needsPermission' : permission === 'denied' ? 'revoked' : 'failed';
  }

  async function explained<T>(work: Promise<T>, name?: string): Promise<T> {
    try {
      return await work;
    } catch (error) {
      throw error instanceof FileError ? error : new FileError(await problemOf(error), name, error);
    }
  }

  async function fileNames() {
    const names: string[] = [];
    for await (const entry of directory.values()) if (entry.kind === 'file') names.push(entry.name);
    return names;
  }

  return {
    list: () => explained(fileNames()),
    read: (name) => explained(readBytes(directory, name), name),
    write: (name, bytes, expected) => explained(writeBytes(directory, name, bytes, expected), name),
    watch: (onChange) => watch(directory, onChange),
    reconnect: async () => void (await directory.requestPermission?.({ mode: 'readwrite' })),
  };
}
