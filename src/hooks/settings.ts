import { queryOptions } from '@tanstack/react-query';
import { createContext } from 'react';
import { useBakery, type Bakery } from './bakery';
import type { Format } from './format';
import { useHeld } from './held';
import { useProvided } from './provided';

export const settingsQuery = ({ repository }: Bakery) =>
  queryOptions({ queryKey: ['settings'], queryFn: () => repository.getSettings() });

/** Loaded before the first screen shows, so it never suspends. */
export const useSettings = () => useHeld(settingsQuery(useBakery()));

export const FormatContext = createContext<Format | null>(null);

export const useFormat = () => useProvided(FormatContext);
