import { t } from 'i18next';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { searchByName } from '@/domain/search';
import { TOUCH } from '@/theme';
import { Button } from './Button';
import { Figure } from './Figure';
import { layout } from './layout';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Row> {
  title: string;
  rows: Row[];
  figureOf: (row: Row) => string;
  onPick: (row: Row) => void;
  onClose: () => void;
  /** Makes the record that is missing, starting from what was searched for. */
  create?: { label: string; onPress: (name: string) => void };
}

export function Picker<Row extends { id: string; name: string }>(props: Props<Row>) {
  const { title, rows, figureOf, onPick, onClose, create } = props;
  const [search, setSearch] = useState('');
  const name = search.trim();

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={t('action.search')} value={search} onChange={setSearch} />
      <FlatList
        data={searchByName(rows, search)}
        style={[layout.card, styles.list]}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="muted" style={layout.cell}>
            {t(name ? 'list.noMatch' : 'list.nothingYet')}
          </Text>
        }
        renderItem={({ item: row, index }) => (
          <Touchable
            style={[layout.cell, styles.row, index > 0 && layout.divided]}
            onPress={() => {
              onClose();
              // A closing sheet hands the focus back, and would take it from the new line's field.
              setTimeout(() => onPick(row));
            }}
          >
            <Figure label={row.name} value={figureOf(row)} tone="muted" />
          </Touchable>
        )}
      />
      {create && (
        <Button
          variant="add"
          label={name ? t('action.createNamed', { name }) : create.label}
          onPress={() => {
            onClose();
            create.onPress(name);
          }}
        />
      )}
      <Button label={t('action.close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 }, row: { minHeight: TOUCH } });
