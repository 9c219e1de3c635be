import { t } from 'i18next';
import { roundingShows } from '@/domain/rounding';
import { Text } from '../ui/Text';

export function RoundingNote({ parts }: { parts: number[] }) {
  if (!roundingShows(parts)) return null;
  return (
    <Text variant="caption" tone="muted">
      {t('cost.rounding')}
    </Text>
  );
}
