import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { MEASURE_SYSTEMS } from '@/domain/units';
import { useSaveSettings } from '@/hooks/mutations/settings';
import { useSettings } from '@/hooks/queries/settings';
import { useFormat } from '@/hooks/useFormat';
import { settingsForm, settingsValues } from '@/schemas/forms/settings';
import { ChoiceField } from '../form/ChoiceField';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';

export function SettingsScreen() {
  const { numberStyle } = useFormat();
  const saveSettings = useSaveSettings();
  const saved = useSettings();
  const values = settingsValues(saved, numberStyle);
  const form = useForm({
    resolver: zodResolver(settingsForm(numberStyle)),
    defaultValues: values,
    mode: 'onChange',
  });
  const editor = useEditor(form, settingsForm(numberStyle), '/more');

  const field = (name: keyof typeof values) => ({
    control: form.control,
    name,
    label: t(`settings.${name}`),
    hint: t(`settings.hint.${name}`),
  });

  const save = () =>
    editor.submit(async (settings) => {
      await saveSettings.mutateAsync({ ...saved, ...settings });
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
      <ChoiceField
        {...field('measures')}
        options={MEASURE_SYSTEMS}
        labelOf={(system) => t(`measures.${system}`)}
      />
      <NumberField {...field('defaultHourlyRate')} kind="money" />
      <NumberField {...field('defaultLowThreshold')} />
      <NumberField {...field('targetMarginPercent')} kind="percent" />
      <NumberField {...field('priceStep')} kind="money" />
    </EditorScreen>
  );
}
