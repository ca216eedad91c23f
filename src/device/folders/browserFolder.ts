import { logged } from '../../lib/errorLog';
import {
  type Bytes,
  FileError,
  type FileProblem,
  MAX_FILE_BYTES,
  sameBytes,
} from '../../saving/files/fileAccess';
import { sameFileName } from '../../saving/files/listNames';
import type { DeviceFolder } from './types';

const POLL_MS = 2000;
const READ_ATTEMPTS = 5;

/** What the user gave access to. A single file acts as a folder that holds nothing else. */
export type BrowserHandle = FileSystemDirectoryHandle | FileSystemFileHandle;

const isNamed = (error: unknown, ...names: string[]) =>
  error instanceof DOMException && names.includes(error.name);

const fileIn = async (handle: BrowserHandle, name: string, create = false) =>
  handle.kind === 'file' ? handle : handle.getFileHandle(name, { create });

async function withFile<T>(
  handle: BrowserHandle,
  name: string,
  read: (file: File) => T | Promise<T>,
  attempt = 1,
): Promise<T | null> {
  try {
    return await read(await (await fileIn(handle, name)).getFile());
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return null;
    // A File is tied to the content that it was taken with, and another writer just replaced that.
    if (isNamed(error, 'NotReadableError') && attempt < READ_ATTEMPTS)
      return withFile(handle, name, read, attempt + 1);
    throw error;
  }
}

const readBytes = (handle: BrowserHandle, name: string, from = 0): Promise<Bytes | null> =>
  withFile(handle, name, async (file) => {
    if (file.size > MAX_FILE_BYTES) throw new FileError('tooLarge', name);
    return new Uint8Array(await (from ? file.slice(from) : file).arrayBuffer());
  });

/** The stream fills a temporary file, which closing renames over the real one. */
async function writeBytes(
  handle: BrowserHandle,
  name: string,
  bytes: Bytes,
  expected: Bytes | null,
  from = 0,
) {
  const stream = await (await fileIn(handle, name, !expected)).createWritable({ keepExistingData: from > 0 });
  let unchanged = false;
  try {
    if (from) {
      await stream.truncate(from);
      await stream.seek(from);
    }
    await stream.write(bytes);
    unchanged = sameBytes(
      (await readBytes(handle, name, from)) ?? (expected ? null : new Uint8Array()),
      expected ?? new Uint8Array(),
    );
  } finally {
    await (unchanged ? stream.close() : stream.abort());
  }
  return unchanged;
}

function watch(handle: BrowserHandle, onChange: () => void) {
  // Polling goes on beside the observer, which says nothing of network drives and stops with its permission.
  const observer = window.FileSystemObserver && new window.FileSystemObserver(onChange);
  const timer = setInterval(() => document.hidden || onChange(), POLL_MS);
  observer?.observe(handle).catch(logged('watching a folder'));
  return () => {
    clearInterval(timer);
    observer?.disconnect();
  };
}

async function holdSameFile(one: BrowserHandle, other: BrowserHandle, name: string) {
  if (one.kind === other.kind) return one.isSameEntry(other);
  const [folder, file] = (one.kind === 'file' ? [other, one] : [one, other]) as [
    FileSystemDirectoryHandle,
    FileSystemFileHandle,
  ];
  return sameFileName((await folder.resolve(file))?.join('/') ?? '', name);
}

export function browserFolder(handle: BrowserHandle): Omit<DeviceFolder, 'label' | 'remember'> {
  async function problemOf(error: unknown): Promise<FileProblem> {
    if (isNamed(error, 'NotFoundError')) return 'missing';
    const permission = await handle.queryPermission?.({ mode: 'readwrite' });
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
    if (handle.kind === 'file') return (await withFile(handle, handle.name, () => [handle.name])) ?? [];
    const names: string[] = [];
    for await (const entry of handle.values()) if (entry.kind === 'file') names.push(entry.name);
    return names;
  }

  return {
    atomic: true,
    address: handle,
    onlyFile: handle.kind === 'file' ? handle.name : undefined,
    list: () => explained(fileNames()),
    size: (name) =>
      explained(
        withFile(handle, name, ({ size }) => size),
        name,
      ),
    read: (name, from) => explained(readBytes(handle, name, from), name),
    write: (name, ...content) => explained(writeBytes(handle, name, ...content), name),
    holdsSameFile: (other, name) => holdSameFile(handle, other.address as BrowserHandle, name),
    watch: (onChange) => watch(handle, onChange),
    reconnect: async () => void (await handle.requestPermission?.({ mode: 'readwrite' })),
  };
}
