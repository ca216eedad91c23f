import { Directory, File } from 'expo-file-system';
import { device } from '../../modules/plaindue-device';
import type { PrivateStore } from '../saving/files/fileAccess';
import { writeWholeFile } from './writeWholeFile';

// A move deletes its target first, so one temporary name could not tell a finished file from a cut-off
// one. Text is written as PARTIAL, renamed to COMPLETE, and only then moved over the target.
// Every step is synchronous, which keeps calls in order.
const PARTIAL = '~partial';
const COMPLETE = '~complete';

let directoryUri: string | undefined;
const directory = () => (directoryUri ??= device.privateDirectory());
const fileNamed = (name: string) => new File(directory(), name);

function finishWrite(name: string) {
  const complete = fileNamed(name + COMPLETE);
  if (complete.exists) complete.moveSync(fileNamed(name), { overwrite: true });
}

const claimed = new Set<string>();

export const privateStore: PrivateStore = {
  async list() {
    const names = new Set<string>();
    for (const file of new Directory(directory()).list()) {
      if (file.name.endsWith(PARTIAL)) file.delete();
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
    partial.moveSync(fileNamed(name + COMPLETE));
    finishWrite(name);
  },

  async remove(name) {
    // The oldest text goes first, so that a kill part-way cannot bring it back.
    for (const file of [name, name + COMPLETE, name + PARTIAL].map(fileNamed)) if (file.exists) file.delete();
  },

  async claim(name) {
    if (claimed.has(name)) return null;
    claimed.add(name);
    let held = true;
    return () => {
      if (held) claimed.delete(name);
      held = false;
    };
  },

  exclusively: (job) => job(),
};
