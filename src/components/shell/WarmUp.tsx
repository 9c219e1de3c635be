import { zodResolver } from '@hookform/resolvers/zod';
import { startTransition, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { afterPaint } from '@/hooks/afterPaint';
import { useFormat } from '@/hooks/settings';
import { orderForm } from '@/schemas/forms/order';
import { orderDraft } from '@/schemas/records';
import { loadAdjustSheet } from '../inventory/loadAdjustSheet';

/**
 * Once the first screen is up, readies what is slow the first time, one step a paint.
 * True when the other tabs should be drawn.
 */
export function useWarmUp(): boolean {
  const { typing } = useFormat();
  const [drawTabs, setDrawTabs] = useState(false);

  useEffect(() => {
    const steps = [
      () => startTransition(() => setDrawTabs(true)),
      () => orderForm(typing).safeParse({}),
      () => orderDraft.safeParse({}),
      // Naming a module is enough to load it.
      () => [useForm, zodResolver, uuid],
      () => loadAdjustSheet().catch(() => {}),
    ];
    let cancel = afterPaint(function next() {
      steps.shift()?.();
      if (steps.length > 0) cancel = afterPaint(next);
    });
    return () => cancel();
  }, [typing]);

  return drawTabs;
}
