import { usePreventRemove, type Href } from 'expo-router';
import { useState } from 'react';
import { useClose } from '../navigation/useClose';
import { confirmDiscard } from './confirmations';
import { useAction } from './useAction';

/** The ways out of a screen. All but `leave` ask before typing is thrown away. */
export function useLeave(home: Href, isDirty: boolean) {
  const runOnce = useAction();
  const { close, isClosed } = useClose(home);
  const [isLeaving, setLeaving] = useState(false);
  const allowLeaving = usePreventRemove(isDirty && !isLeaving, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setLeaving(true);
    repeat();
  });

  function leave(next?: Href) {
    setLeaving(true);
    allowLeaving();
    close(next);
  }

  const run = (action: () => unknown) => runOnce(() => isClosed() || action());
  const cancel = () => run(async () => (!isDirty || (await confirmDiscard())) && leave());
  return { leave, run, cancel };
}
