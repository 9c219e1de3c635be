import { useId, useSyncExternalStore } from 'react';

let active: string | undefined;
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Whether this is the field last worked on. Unlike the focus, that outlasts a tap on a chip. */
export function useActiveField() {
  const id = useId();
  const isActive = useSyncExternalStore(subscribe, () => active === id);
  const activate = () => setActive(id);
  return { isActive, activate };
}

function setActive(id: string) {
  active = id;
  for (const listener of listeners) listener();
}
