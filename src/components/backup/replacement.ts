import { router } from 'expo-router';
import { useEffect } from 'react';

export type ReplaceKind = 'import' | 'undo';

// The app restarts on its new data, so that no screen mixes it with the old. This outlives that.
let unreported: ReplaceKind | null = null;

export const replacement = {
  made: (kind: ReplaceKind) => void (unreported = kind),
  toReport: () => unreported,
  reported: () => void (unreported = null),
};

/** After such a restart the app opens on More, which says what was done. */
export const reportingTab = () => unreported && ('/more' as const);

/** A restart begins at `/`, unless no screen had opened yet: then it keeps its first address. */
export function useOpenOnReport() {
  useEffect(() => {
    const tab = reportingTab();
    if (tab) router.dismissTo(tab);
  }, []);
}
