const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The rows whose name holds every word of the search, whatever the case or accents. */
export function searchByName<Row extends { name: string }>(rows: Row[], search: string): Row[] {
  const words = folded(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter((row) => {
    const name = folded(row.name);
    return words.every((word) => name.includes(word));
  });
}
