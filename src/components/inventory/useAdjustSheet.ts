import { useState } from 'react';
import { Keyboard } from 'react-native';
import { reportFailure } from '../form/failure';

/** The sheet's animation libraries are a third of the web bundle, so they load apart from it. */
export const loadAdjustSheet = () => import('./AdjustSheet');

export function useAdjustSheet() {
  const [open, setOpen] = useState<Awaited<ReturnType<typeof loadAdjustSheet>>>();
  return {
    AdjustSheet: open?.AdjustSheet,
    closeSheet: () => setOpen(undefined),
    openSheet() {
      Keyboard.dismiss();
      loadAdjustSheet().then(setOpen, reportFailure);
    },
  };
}
