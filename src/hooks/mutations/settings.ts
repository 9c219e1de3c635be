import type { Settings } from '@/domain/records';
import { settingsKey } from '../queries/settings';
import { useWrite } from './useWrite';

export const useSaveSettings = () =>
  useWrite(
    (repository, settings: Settings) => repository.saveSettings(settings),
    () => ({ awaits: [settingsKey] }),
  );
