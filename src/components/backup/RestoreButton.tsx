import { t } from 'i18next';
import { useImport } from '@/hooks/backup';
import { useAction } from '../form/useAction';
import { Button } from '../ui/Button';
import { useReplace } from './useReplace';

export function RestoreButton() {
  const importData = useImport();
  const { start, failure } = useReplace();
  const run = useAction();
  return (
    <>
      <Button label={t('backup.restore')} onPress={() => run(() => start('import', importData))} />
      {failure}
    </>
  );
}
