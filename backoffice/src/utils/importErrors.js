/** Groups the `unknown_stop` errors of an import by stop name, as `{ name, rows }`. */
export function getUnknownStops(errors) {
  const stopsByName = new Map();
  for (const { code, value, row } of errors) {
    if (code !== 'unknown_stop') continue;
    const key = value.trim().toLowerCase();
    if (!stopsByName.has(key)) stopsByName.set(key, { name: value.trim(), rows: [] });
    const { rows } = stopsByName.get(key);
    if (rows.at(-1) !== row) rows.push(row);
  }
  return [...stopsByName.values()];
}

const MAX_LISTED_ROWS = 5;

/** "Row 2", "Rows 2, 5", "Rows 2, 3, 4, 5, 6 and 3 more". */
export function formatRowList(rows) {
  const remainingCount = rows.length - MAX_LISTED_ROWS;
  const list = `${rows.length === 1 ? 'Row' : 'Rows'} ${rows.slice(0, MAX_LISTED_ROWS).join(', ')}`;
  return remainingCount > 0 ? `${list} and ${remainingCount} more` : list;
}
