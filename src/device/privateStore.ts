import { Directory, File } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';
import { device } from '../../modules/plaindue-device';
import { realTiming } from '../lib/timing';
import type { PrivateStore } from '../saving/files/fileAccess';
import { writeWholeFile } from './writeWholeFile';

// A move deletes its target first, so one temporary name could not tell a finished file from a cut-off
// one. Text is written as PARTIAL, renamed to COMPLETE, and only then moved over the target.
// Every step of `write` is synchronous, which keeps calls in order.
const PARTIAL = '~partial';
const COMPLETE = '~complete';

const LOCK_RETRY_MS = 50;

let directoryUri: string | undefined;
const directory = () => (directoryUri ??= device.privateDirectory());
const fileNamed = (name: string) => new File(directory(), name);

function finishWrite(name: string) {
  const complete = fileNamed(name + COMPLETE);
  if (complete.exists) complete.moveSync(fileNamed(name), { overwrite: true });
}

function promote(partial: File, name: string) {
  partial.moveSync(fileNamed(name + COMPLETE));
  finishWrite(name);
}

/** One that is claimed is still being written, here or in another runtime. */
function deleteIfAbandoned(partial: File | Directory) {
  if (!device.claim(partial.name)) return;
  device.release(partial.name);
  partial.delete();
}

export const privateStore: PrivateStore = {
  async list() {
    const names = new Set<string>();
    for (const file of new Directory(directory()).list()) {
      if (file.name.endsWith(PARTIAL)) deleteIfAbandoned(file);
      else names.add(file.name.replace(COMPLETE, ''));
    }
    return [...names];
  },

  async read(name) {
    finishWrite(name);
    const file = fileNamed(name);
    return file.exists ? new TextDecoder('utf-8', { ignoreBOM: true }).decode(file.bytesSync()) : null;
  },

  async write(name, text) {
    finishWrite(name);
    const partial = fileNamed(name + PARTIAL);
    writeWholeFile(partial, new TextEncoder().encode(text));
    promote(partial, name);
  },

  writeInBackground: (name, text) =>
    privateStore.exclusively(name + PARTIAL, async () => {
      const partial = fileNamed(name + PARTIAL);
      // The only write that expo-file-system makes off the JavaScript thread.
      await writeAsStringAsync(partial.uri, text);
      finishWrite(name);
      promote(partial, name);
    }),

  async remove(name) {
    // The oldest text goes first, so that a kill part-way cannot bring it back.
    for (const file of [name, name + COMPLETE, name + PARTIAL].map(fileNamed)) if (file.exists) file.delete();
  },

  // Claims are held natively, because the app and a background task can be two runtimes in one process.
  async claim(name) {
    if (!device.claim(name)) return null;
    let held = true;
    return () => {
      if (held) device.release(name);
      held = false;
    };
  },

  async exclusively(name, job) {
    while (!device.claim(name)) await realTiming.sleep(LOCK_RETRY_MS);
    return job().finally(() => device.release(name));
  },
};
