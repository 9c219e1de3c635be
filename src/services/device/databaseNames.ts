import { keptFiles } from './files';

// A damaged database is set aside where it lies, by a note with its name, and the next name takes
// over. So one step makes the change, and no file is moved, which a browser would not allow.

const nameOf = (place: number) => (place === 1 ? 'bakery.db' : `bakery-${place}.db`);
const noteOn = (name: string) => `${name}.set-aside`;

export async function databaseNames() {
  const files = await keptFiles.names();
  let place = 1;
  while (files.includes(noteOn(nameOf(place)))) place++;
  return { current: nameOf(place), next: nameOf(place + 1) };
}

export const setAside = (name: string) =>
  keptFiles.add(noteOn(name), (write) => write(new TextEncoder().encode(new Date().toISOString())));
