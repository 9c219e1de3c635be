import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { readPastedList } from '@/domain/pastedList';
import { useItems } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { pasteForm, type PastedLine } from '@/schemas/forms/pastedList';
import { EditorScreen } from '../../form/EditorScreen';
import { TextField } from '../../form/TextField';
import { useEditor } from '../../form/useEditor';
import { pastedLinesHandoff } from '../../navigation/handoff';
import { Button } from '../../ui/Button';
import { PastedRows } from './PastedRows';

function PasteText({ onRead }: { onRead: (lines: PastedLine[]) => void }) {
  const items = useItems();
  const { system } = useFormat().numberStyle;
  const form = useForm({
    resolver: zodResolver(pasteForm),
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const editor = useEditor(form, pasteForm, '/recipes');
  const read = () => editor.submit(({ text }) => onRead(readPastedList(text, items, system)));

  return (
    <EditorScreen
      title={t('paste.title')}
      onCancel={editor.cancel}
      footer={<Button variant="primary" label={t('paste.read')} onPress={read} />}
    >
      <TextField
        multiline
        autoFocus
        numberOfLines={10}
        control={form.control}
        name="text"
        label={t('paste.field')}
        placeholder={t('paste.example')}
        hint={t('paste.hint')}
      />
    </EditorScreen>
  );
}

export function PasteScreen() {
  const { ticket } = useLocalSearchParams<{ ticket?: string }>();
  const [lines, setLines] = useState<PastedLine[]>();
  const onAdd = pastedLinesHandoff.taker(ticket);
  if (!onAdd) return <Redirect href="/recipes" />;
  return lines ? <PastedRows lines={lines} onAdd={onAdd} /> : <PasteText onRead={setLines} />;
}
