import { t } from 'i18next';
import { memo } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { inputStyles } from './Input';
import { layout } from './layout';

interface SearchProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export const SearchField = memo(function SearchField({ label, value, onChange }: SearchProps) {
  return (
    <View style={[inputStyles.box, inputStyles.pill]}>
      <Icon name="search" size="small" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[inputStyles.text, layout.fill]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('action.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
});
