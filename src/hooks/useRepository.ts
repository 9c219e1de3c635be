import { createContext } from 'react';
import type { Repository } from '@/services/repository';
import { useRequiredContext } from './useRequiredContext';

export const RepositoryContext = createContext<Repository | null>(null);

export const useRepository = () => useRequiredContext(RepositoryContext);
