const FILES = ['todo.txt', 'done.txt'];

/** Keeps two folders alike, a file at a time. Where both changed, one wins, and the other is lost or left as a copy. */
export class SyncTool {
  clashes = 0;

  constructor(folders, leavesCopies, { pick }) {
    Object.assign(this, { folders, leavesCopies, pick });
    this.agreed = Object.fromEntries(FILES.map((name) => [name, folders[0].text(name)]));
  }

  sync(names = FILES) {
    return names.flatMap((name) => {
      const changed = [...new Set(this.folders.map((folder) => folder.text(name)))].filter(
        (text) => text !== this.agreed[name],
      );
      if (!changed.length) return [];
      const winner = (this.agreed[name] = this.pick(changed));
      const from = this.folders.findIndex((folder) => folder.text(name) === winner);
      this.clashes += changed.length - 1;
      const loser = this.leavesCopies && changed.find((text) => text !== winner);
      const copyName = name.replace('.', `.sync-conflict-${String(this.clashes).padStart(3, '0')}.`);
      for (const folder of this.folders) {
        folder.put(name, winner);
        if (loser) folder.put(copyName, loser);
      }
      return `${name} from ${'ab'[from]}${changed.length > 1 ? (loser ? ', with a copy' : ', overwriting') : ''}`;
    });
  }
}
