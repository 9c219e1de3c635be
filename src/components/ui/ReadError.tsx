import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { View } from 'react-native';
import { RestoreButton } from '../backup/RestoreButton';
import { Button } from './Button';
import { layout } from './layout';
import { Notice } from './Notice';

/** Shows nothing unless one of the reads has failed. */
export function ReadError({ queries }: { queries: Pick<UseQueryResult, 'error' | 'refetch'>[] }) {
  const failed = queries.filter((query) => query.error);
  const cause = failed[0]?.error?.message;
  if (cause === undefined) return null;
  return (
    <View style={layout.stack}>
      <Notice role="alert" meaning="bad" text={t('trouble.read', { cause })} />
      <Button
        label={t('action.retry')}
        onPress={() => failed.forEach((query) => query.refetch())}
      />
      <RestoreButton />
    </View>
  );
}
