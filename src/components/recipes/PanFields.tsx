import { t } from 'i18next';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '@/domain/records';
import type { PanValues } from '@/schemas/forms/pan';
import { ChoiceField } from '../form/ChoiceField';
import { NumberField } from '../form/NumberField';
import { layout } from '../ui/layout';

type WithPan = { pan: PanValues };

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  shapes: readonly Recipe['panShape'][];
}

export function PanFields<Values extends WithPan, Output>(props: Props<Values, Output>) {
  // react-hook-form cannot see that every form with a pan has these paths.
  const control = props.control as unknown as Control<WithPan>;
  const shape = useWatch({ control, name: 'pan.panShape' });
  const side = { control, suffix: t('pan.cm'), style: styles.side };

  return (
    <>
      <ChoiceField
        control={control}
        name="pan.panShape"
        label={t('pan.shape')}
        options={props.shapes}
        labelOf={(option) => t(`shape.${option}`)}
      />
      {shape !== 'none' && (
        <View style={[layout.fields, styles.sides]}>
          <NumberField {...side} name="pan.panA" label={t(`pan.side.${shape}`)} />
          {shape === 'rect' && <NumberField {...side} name="pan.panB" label={t('pan.width')} />}
          <NumberField {...side} name="pan.heightCm" label={t('pan.height')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexWrap: 'wrap' },
  side: { flexGrow: 1, flexBasis: '40%' },
});
