import { t } from 'i18next';
import { IconButton } from '../ui/Button';

export function RemoveLine({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <IconButton
      icon="trash-outline"
      tone="bad"
      label={t('action.remove', { name })}
      onPress={onPress}
    />
  );
}
