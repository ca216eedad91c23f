import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FileError, MAX_FILE_BYTES } from '../../saving/files/fileAccess';
import { writeWholeFile } from '../writeWholeFile';
import type { Sharing } from './types';

/** The receiving app may read an export well after the share sheet has closed. */
const KEEP_EXPORT_MS = 60 * 60 * 1000;

function deleteOldExports(directory: Directory) {
  for (const file of directory.list()) {
    if (file instanceof File && Date.now() - (file.lastModified ?? 0) > KEEP_EXPORT_MS) file.delete();
  }
}

export const sharing: Sharing = {
  async exportFile(name, bytes) {
    const directory = new Directory(Paths.cache, 'exports');
    directory.create({ idempotent: true });
    deleteOldExports(directory);
    const copy = new File(directory, name);
    writeWholeFile(copy, bytes);
    await shareAsync(copy.uri, { mimeType: 'text/plain', dialogTitle: `Export ${name}` });
  },

  async pickFile() {
    // Some cloud providers give every file the second type.
    const { assets } = await getDocumentAsync({
      type: ['text/*', 'application/octet-stream'],
      copyToCacheDirectory: true,
    });
    const picked = assets?.[0];
    if (!picked) return null;

    // Read at once, so that the copy goes even if the caller never asks for the bytes.
    const copy = new File(picked.uri);
    try {
      const size = copy.size ?? 0;
      const bytes = size > MAX_FILE_BYTES ? null : await copy.bytes();
      const read = async () => bytes ?? Promise.reject(new FileError('tooLarge', picked.name));
      return { name: picked.name, size, read };
    } finally {
      copy.delete();
    }
  },
};
