import { queryOptions } from '@tanstack/react-query';
import type { Repository } from '@/services/repository';
import { useRepository } from '../useRepository';
import { useLoaded } from './useLoaded';

export const settingsKey = ['settings'] as const;

export const settingsQuery = (repository: Repository) =>
  queryOptions({
    queryKey: settingsKey,
    queryFn: () => repository.getSettings(),
    gcTime: Infinity,
  });

export const useSettings = () => useLoaded(settingsQuery(useRepository()));
