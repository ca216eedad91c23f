const topOf = (row: HTMLElement) => parseFloat(row.style.top);

/** The most rows that are in order already. Moving an element takes its focus, so that row is always among them. */
function rowsToLeave(rows: HTMLElement[]): HTMLElement[] {
  const runs = [{ worth: 0, top: -Infinity, rows: [] as HTMLElement[] }];
  const bestAbove = (limit: number) =>
    runs.filter(({ top }) => top <= limit).reduce((best, run) => (run.worth > best.worth ? run : best));
  for (const row of rows) {
    const best = bestAbove(topOf(row));
    const worth = best.worth + (row.contains(document.activeElement) ? rows.length : 1);
    runs.push({ worth, top: topOf(row), rows: [...best.rows, row] });
  }
  return bestAbove(Infinity).rows;
}

export function orderRows(list: HTMLElement): void {
  // An agenda has an empty scroll anchor ahead of its rows.
  const holder = list.querySelector(
    '[style*="position: absolute"][style*="top:"]:not(:empty)',
  )?.parentElement;
  const rows = [...(holder?.children ?? [])] as HTMLElement[];
  const staying = rowsToLeave(rows);
  let below: HTMLElement | null = null;
  for (const row of rows.sort((one, other) => topOf(one) - topOf(other)).reverse()) {
    if (!staying.includes(row)) holder?.insertBefore(row, below);
    below = row;
  }
}
