import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { afterPaint } from '@/hooks/afterPaint';
import { reportFailure } from '../form/failure';
import { loadAdjustSheet } from './loadAdjustSheet';

export function useAdjustSheet() {
  const [open, setOpen] = useState<Awaited<ReturnType<typeof loadAdjustSheet>>>();
  useEffect(() => afterPaint(() => loadAdjustSheet().catch(() => {})), []);
  return {
    AdjustSheet: open?.AdjustSheet,
    closeSheet: () => setOpen(undefined),
    openSheet() {
      Keyboard.dismiss();
      loadAdjustSheet().then(setOpen, reportFailure);
    },
  };
}
