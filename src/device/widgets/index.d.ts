import type { Widgets } from './types';

/** Null on the web, which has no widgets. */
export const widgets: Widgets | null;
