import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CostedTier } from '@/domain/quote';
import { useFormat } from '@/hooks/useFormat';
import { TOUCH } from '@/theme';
import { NumberField } from '../../form/NumberField';
import { RemoveLine } from '../../form/RemoveLine';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { SelectBox } from '../../ui/Select';
import { Touchable } from '../../ui/Touchable';
import type { OrderFormProps } from './QuoteContext';
import { TierDetails } from './TierDetails';
import { useTier } from './useTier';

interface Props extends OrderFormProps {
  index: number;
  /** What tells this tier's controls from the next one's. */
  name: string;
  /** Undefined while its count cannot be read. */
  costed?: CostedTier;
  isOpen: boolean;
  setOpenIndex: (index: number | null) => void;
  remove: (index: number) => void;
}

export const TierCard = memo(function TierCard(props: Props) {
  const { form, index, name, costed, isOpen, setOpenIndex, remove } = props;
  const format = useFormat();
  const tier = useTier(form, index, costed);
  const scaleLabel = t('scale.openFor', { name });

  function openCalculator() {
    setOpenIndex(index);
    tier.openCalculator();
  }

  return (
    <>
      <Touchable
        testID={`tier-${index}`}
        aria-expanded={isOpen}
        onPress={() => setOpenIndex(isOpen ? null : index)}
        style={[layout.row, styles.head]}
      >
        <View style={layout.fill}>
          <Figure
            label={tier.partRecipes.map((recipe) => recipe.name).join(' + ')}
            detail={costed?.servings ? format.servings(costed.servings) : null}
            value={format.money(costed?.cost ?? null)}
          />
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      <NumberField
        bare
        control={form.control}
        name={`tiers.${index}.count`}
        kind="amount"
        label={t(tier.isSized ? 'tier.countOf' : 'order.factorOf', { name })}
        prefix="×"
      >
        {tier.isSized && costed?.size !== null ? (
          <View style={styles.size}>
            <SelectBox
              label={scaleLabel}
              text={format.size(costed?.size ?? tier.size, tier.main)}
              icon="resize"
              onPress={openCalculator}
            />
          </View>
        ) : (
          <Button label={t('scale.open')} spoken={scaleLabel} onPress={openCalculator} />
        )}
        <RemoveLine
          name={name}
          onPress={() => {
            setOpenIndex(null);
            remove(index);
          }}
        />
      </NumberField>
      {tier.isSized && costed?.size === null && (
        <Notice meaning="low" text={t('history.unsized', { names: tier.main.name })} />
      )}
      {isOpen && <TierDetails {...{ tier, name, costed }} />}
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  head: { minHeight: TOUCH },
  size: { flexGrow: 4, flexBasis: 140 },
});
