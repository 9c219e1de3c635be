import { createContext } from 'react';
import type { OpenRepository } from '@/services/openRepository';
import { useRequiredContext } from './useRequiredContext';

export const RepositoryContext = createContext<OpenRepository | null>(null);

export const useRepository = () => useRequiredContext(RepositoryContext);
