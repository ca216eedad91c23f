import { createStore } from 'idb-keyval';

export const database = createStore('plaindue', 'private');
