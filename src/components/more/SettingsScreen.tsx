import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useSaveSettings } from '@/hooks/mutations/settings';
import { useSettings } from '@/hooks/queries/settings';
import { useFormat } from '@/hooks/useFormat';
import { settingsForm, settingsValues } from '@/schemas/forms/settings';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';

export function SettingsScreen() {
  const { numberStyle } = useFormat();
  const saveSettings = useSaveSettings();
  const schema = useMemo(() => settingsForm(numberStyle), [numberStyle]);
  const values = settingsValues(useSettings(), numberStyle);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values, mode: 'onChange' });
  const editor = useEditor(form, '/more');

  const field = (name: keyof typeof values) => ({
    control: form.control,
    name,
    label: t(`settings.${name}`),
    hint: t(`settings.hint.${name}`),
  });

  const save = () =>
    editor.submit(async (settings) => {
      await saveSettings.mutateAsync(settings);
      editor.finish(t('settings.saved'));
    });

  return (
    <EditorScreen
      title={t('settings.title')}
      onCancel={editor.cancel}
      saving={saveSettings.isPending}
      onSave={save}
    >
      <TextField {...field('currency')} autoCapitalize="none" />
      <NumberField {...field('defaultHourlyRate')} measure="money" />
      <NumberField {...field('defaultLowThreshold')} />
      <NumberField {...field('targetMarginPercent')} measure="percent" />
      <NumberField {...field('priceStep')} measure="money" />
    </EditorScreen>
  );
}
