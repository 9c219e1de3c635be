import { createContext } from 'react';
import type { OpenBakery } from '@/services/openBakery';
import { useRequiredContext } from './useRequiredContext';

export const RepositoryContext = createContext<OpenBakery | null>(null);

export const useRepository = () => useRequiredContext(RepositoryContext);
