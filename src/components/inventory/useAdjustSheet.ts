import { useState } from 'react';
import { Keyboard } from 'react-native';
import { reportFailure } from '../form/failure';
import { loadAdjustSheet } from './loadAdjustSheet';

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
