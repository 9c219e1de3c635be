import { t } from 'i18next';
import { useState } from 'react';
import type { Replace } from '@/hooks/backup';
import { useRestart } from '@/hooks/startUp';
import { Refusal } from '@/schemas/refusal';
import { explain } from '../form/failure';
import { hideProgress, showProgress } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { confirmReplace } from './confirmReplace';
import { replacement, type ReplaceKind } from './replacement';

const wordsFor = (error: unknown) =>
  error instanceof Refusal ? t('backup.refused', { cause: error.message }) : explain(error);

/** Takes a replacement of all the data through its question and progress. `failure` is its notice. */
export function useReplace() {
  const restart = useRestart();
  const [refusal, setRefusal] = useState<string | null>(null);

  async function start(kind: ReplaceKind, replace: Replace) {
    setRefusal(null);
    const replaced = await replace({
      confirm: (proposal) => confirmReplace(kind, proposal),
      onProgress: (step, done) => showProgress(t(`backup.${step}`), done),
    }).catch((error: unknown) => setRefusal(wordsFor(error)));
    hideProgress();
    if (!replaced) return;
    replacement.made(kind);
    restart();
  }

  return {
    start,
    failure: refusal !== null && (
      <Notice role="alert" meaning="bad" testID="import-error" text={refusal} />
    ),
    clearFailure: () => setRefusal(null),
  };
}
