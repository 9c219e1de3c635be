/** Numbers a name from its second use on, so that a screen reader can tell the lines apart. */
export function distinctLabels(names: string[]): string[] {
  const uses = new Map<string, number>();
  return names.map((name) => {
    const count = (uses.get(name) ?? 0) + 1;
    uses.set(name, count);
    return count === 1 ? name : `${name} (${count})`;
  });
}
