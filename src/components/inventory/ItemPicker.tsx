import { t } from 'i18next';
import type { Item } from '@/domain/records';
import { useItems } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { Picker } from '../ui/Picker';

interface Props {
  /** The kind that is listed first. Any item can be picked. */
  kind: Item['kind'];
  onPick: (item: Item) => void;
  onCreate: (name: string) => void;
  onClose: () => void;
}

export function ItemPicker({ kind, onCreate, ...picker }: Props) {
  const format = useFormat();
  const items = useItems();
  return (
    <Picker
      title={t(`picker.${kind}`)}
      rows={[...items].sort((a, b) => Number(b.kind === kind) - Number(a.kind === kind))}
      figureOf={format.pack}
      create={{ label: t(`picker.new.${kind}`), onPress: onCreate }}
      {...picker}
    />
  );
}
