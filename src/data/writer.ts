import type { DeviceFolder } from '../device/folders/types';
import { privateStore } from '../device/privateStore';
import { realTiming } from '../lib/timing';
import { TodoWriter } from '../saving/todoWriter';
import { publish } from './taskList';

let writer: TodoWriter | undefined;

/** Edits are safe from then on, even before todo.txt has been read. */
export const isWriterOpen = () => !!writer;

export function todoWriter(): TodoWriter {
  if (!writer) throw new Error('No folder is open');
  return writer;
}

export async function pointWriterAt(folder: DeviceFolder, list: 'same' | 'another'): Promise<void> {
  if (writer) return writer.moveTo(folder, list);
  writer = await TodoWriter.open(folder, { store: privateStore, timing: realTiming, onChange: publish });
  publish(writer.state);
}
