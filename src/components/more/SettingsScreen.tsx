import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useSettings } from '@/hooks/settings';
import { useWrites } from '@/hooks/writes';
import { settingsForm, settingsValues } from '@/schemas/forms/settings';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import { useSchemaForm } from '../form/useSchemaForm';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { typing } = useFormat();
  const { saveSettings } = useWrites();
  const schema = useMemo(() => settingsForm(typing), [typing]);
  const values = settingsValues(useSettings(), typing);
  const form = useSchemaForm(schema, values);
  const editor = useEditor(form, '/more');

  const field = (name: keyof typeof values) => ({
    control: form.control,
    name,
    label: t(`settings.${name}`),
    hint: t(`settings.hint.${name}`),
  });

  const save = () =>
    editor.submit(async (settings) => {
      await saveSettings(settings);
      editor.finish(t('settings.saved'));
    });

  return (
    <EditorScreen title={t('settings.title')} {...editor.frame} onSave={save}>
      <TextField {...field('currency')} autoCapitalize="none" />
      <NumberField {...field('defaultHourlyRate')} measure="money" />
      <NumberField {...field('defaultLowThreshold')} />
      <NumberField {...field('targetMarginPercent')} measure="percent" />
      <NumberField {...field('priceStep')} measure="money" />
    </EditorScreen>
  );
}
