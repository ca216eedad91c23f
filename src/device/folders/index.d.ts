import type { Folders } from './types';

export const folders: Folders;
