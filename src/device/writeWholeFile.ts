import type { File } from 'expo-file-system';

/** Replaces a file in the app's own storage, and throws unless every byte arrived. */
export function writeWholeFile(file: File, bytes: Uint8Array): void {
  file.create({ overwrite: true });
  // Android's write takes a pointer to the array's memory, and an empty array may have none.
  if (bytes.length > 0) file.write(bytes);
  // On a full disk, Android's write can stop short without an error.
  if (file.size !== bytes.length) throw new Error(`Only part of ${file.name} was written`);
}
