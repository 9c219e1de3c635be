import { t } from 'i18next';
import type { StockLevel } from '@/domain/stock';
import { Badge } from '../ui/Notice';

export function LevelBadge({ level }: { level: StockLevel }) {
  if (level === 'fine') return null;
  return <Badge meaning={level === 'low' ? 'low' : 'bad'} text={t(`level.${level}`)} />;
}
