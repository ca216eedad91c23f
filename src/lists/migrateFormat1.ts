/** Release 1.0 stored one list, and nothing said so. This moves all that it stored into a list of format 2. */
import * as v from 'valibot';
import { readJson } from '../lib/json';
import type { PrivateStore } from '../saving/files/fileAccess';
import { CHANGE_SCHEMA, FORMAT_SCHEMA, recordText } from '../saving/journal/journalSchema';
import { listStore } from '../saving/journal/listStore';
import { versionNamed } from '../saving/journal/versions';
import type { Notices, WriterState } from '../saving/writerState';
import { ARCHIVE } from '../todotxt/commands/edits';
import { untouchedText, withLineBreaks } from '../todotxt/line/typing';
import { storeHandledCopyNames } from './conflictCopies';
import { type StoredDraft, draftKey } from './draft';
import { STORED_FORMAT, changeListRecords, readListRecords } from './listRecord';
import type { ListsDeps } from './openLists';

/** The id that the one list of format 1 gets. */
export const FORMAT_1_LIST = 'first';

const FOLDER_KEY = 'folder';
const DRAFT_KEY = 'plaindue.draft';

const texts = v.array(v.string());
const JOURNAL = v.object({
  version: v.literal(1),
  format: FORMAT_SCHEMA,
  parts: v.record(v.string(), v.string()),
  sent: v.nullable(v.array(CHANGE_SCHEMA)),
  unsaved: v.array(CHANGE_SCHEMA),
  leavingDone: texts,
});
const DONE_MOVE = v.object({ before: v.string(), lineEnd: v.string(), add: texts, remove: texts });
const NOTICES = v.object({
  external: v.nullable(v.string()),
  conflicts: v.array(v.object({ ours: v.string(), theirs: v.string() })),
  vanished: texts,
});
const DRAFT = v.object({ state: v.object({ kept: v.object({ was: v.string(), draft: v.string() }) }) });
const SETTINGS = v.object({ state: v.object({ dismissed: texts }) });

type Deps = Pick<ListsDeps, 'store' | 'keyValues' | 'timing' | 'folders'>;

/** The old record goes last, so a kill on the way only means that this runs again. */
async function migrateJournal(name: string, from: PrivateStore, to: PrivateStore) {
  const record = readJson(JOURNAL, await from.read(name));
  if (!record) return false;
  const { format, sent, unsaved, leavingDone } = record;
  const readPart = async (part: string) => (record.parts[part] ? from.read(record.parts[part]) : null);
  const base = await readPart('base');
  const move = readJson(DONE_MOVE, await readPart('doneMove'));
  const archiving = readJson(texts, await readPart('archiving'));
  const notices = readJson(NOTICES, await readPart('notices'));

  const values: Partial<Pick<WriterState, 'transfer' | 'leaving'>> & { notices: Notices | null } = {
    transfer: move && {
      destination: ARCHIVE,
      add: move.add,
      remove: move.remove,
      step: { ...move, before: { from: 0, text: move.before } },
    },
    leaving: archiving && { destination: ARCHIVE, raws: archiving },
    notices: notices && {
      external: notices.external,
      disputes: notices.conflicts.map(({ ours, theirs }) => ({
        base: theirs,
        ours: { id: 0, raw: ours },
        theirs,
      })),
      lostChanges: notices.vanished.map((raw) => ({ raw })),
      unreadableEdits: 0,
    },
  };
  const parts: Record<string, string> = {};
  for (const [part, value] of Object.entries(values))
    if (value) await to.write((parts[part] = `${name}.${part}`), JSON.stringify(value));
  const checkpoint = base === null ? null : `${name}.checkpoint`;
  if (checkpoint) await to.write(checkpoint, base ?? '');

  const pendingRemovals = leavingDone.map((raw) => ({ destination: ARCHIVE, raw }));
  const header = {
    format,
    checkpoint,
    parts,
    pendingRemovals,
    isWriting: !!sent,
    hasUnsavedWork: true,
    overtakenWrite: null,
    tokens: [],
    places: [],
  };
  await to.write(name, recordText(header, { saved: [], writing: sent ?? [], unsaved }));
  await from.remove(name);
  return true;
}

/** Runs at every start, because a browser tab of 1.0 may still have been open at the last one. */
async function migratePrivateFiles(from: PrivateStore, to: PrivateStore) {
  const names = await from.list();
  for (const name of names.filter(versionNamed)) {
    await to.writeInBackground(name, (await from.read(name)) ?? '');
    await from.remove(name);
  }
  for (const name of names.filter((each) => /^journal-[a-z0-9]+$/.test(each))) {
    const release = await from.claim(name);
    const isMigrated = release && (await migrateJournal(name, from, to).finally(release));
    for (const part of isMigrated ? names : []) if (part.startsWith(`${name}.`)) await from.remove(part);
  }
}

async function createList({ keyValues }: Deps, store: PrivateStore) {
  const kept = readJson(DRAFT, await keyValues.getItem(DRAFT_KEY))?.state.kept;
  if (kept) {
    const typed = untouchedText(withLineBreaks(kept.draft));
    const draft: StoredDraft = {
      version: STORED_FORMAT,
      base: kept.was,
      seen: kept.was,
      twin: 0,
      place: 'detail',
      typed,
    };
    await keyValues.setItem(draftKey(FORMAT_1_LIST), JSON.stringify(draft));
  }
  await storeHandledCopyNames(
    store,
    readJson(SETTINGS, await keyValues.getItem('plaindue.settings'))?.state.dismissed ?? [],
  );
  const [todo, done] = [
    { folder: FOLDER_KEY, name: 'todo.txt' },
    { folder: FOLDER_KEY, name: 'done.txt' },
  ];
  await changeListRecords(keyValues, {
    put: [{ id: FORMAT_1_LIST, todo, done, inToday: true }],
    current: FORMAT_1_LIST,
  });
  await keyValues.removeItem(DRAFT_KEY);
}

export async function migrateFormat1(deps: Deps): Promise<void> {
  const store = listStore(deps.store, FORMAT_1_LIST, deps.timing);
  if (!(await readListRecords(deps.keyValues)) && (await deps.folders.recall(FOLDER_KEY)))
    await createList(deps, store);
  await migratePrivateFiles(deps.store, store);
}
