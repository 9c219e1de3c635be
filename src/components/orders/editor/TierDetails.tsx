import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON_SIDES, missingHeight, panOf, sideOf, withSide } from '@/domain/pans';
import type { CostedTier } from '@/domain/quote';
import type { Pan } from '@/domain/records';
import { byPan } from '@/domain/scaling';
import { space } from '@/theme';
import { RecipePicker } from '../../recipes/RecipePicker';
import { RoundingNote } from '../../recipes/RoundingNote';
import { MissingHeight } from '../../scale/MissingHeight';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chips';
import { distinctLabels } from '../../ui/distinctLabels';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TierPart } from './TierPart';
import type { useTier } from './useTier';

interface Props {
  tier: ReturnType<typeof useTier>;
  name: string;
  costed?: CostedTier;
}

function CommonSizes({ pan, onPick }: { pan: Pan; onPick: (pan: Pan) => void }) {
  const unit = t(`unit.${pan.panUnit}`);
  const label = t('tier.commonSizes', { unit });
  return (
    <View style={styles.sizes}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={[layout.wrap, styles.sizes]}>
        {COMMON_SIDES[pan.panUnit].map((side) => (
          <Chip
            key={side}
            label={String(side)}
            spoken={`${side} ${unit}`}
            chosen={side === sideOf(pan)}
            onPress={() => onPick(withSide(pan, side))}
          />
        ))}
      </View>
    </View>
  );
}

/** The part of a tier that opens on a tap: its common sizes and its parts. */
export function TierDetails({ tier, name, costed }: Props) {
  const { partRecipes, main, size } = tier;
  const [picking, setPicking] = useState(false);
  const partNames = distinctLabels(partRecipes.map((recipe) => recipe.name));

  // Where the cake is as high as its own recipe says, a part without a height loses nothing.
  const lacksHeight =
    size.by === 'pan' &&
    size.heightCm !== main.heightCm &&
    partRecipes.find((recipe) => missingHeight(panOf(recipe) ?? size, size) === 'recipe');

  return (
    <View style={[layout.stack, styles.details]}>
      {size.by === 'pan' && <CommonSizes pan={size} onPick={(pan) => tier.resize(byPan(pan))} />}
      {lacksHeight && <MissingHeight key={lacksHeight.id} recipe={lacksHeight} />}
      <View>
        {costed?.parts.map((part, place) => (
          <TierPart
            key={partNames[place] ?? place}
            name={partNames[place] ?? ''}
            part={part}
            onRemove={partRecipes.length > 1 ? () => tier.removePart(place) : undefined}
          />
        ))}
      </View>
      <RoundingNote parts={costed?.parts.map(({ cost }) => cost) ?? []} />
      <Button variant="add" label={t('tier.addPart')} onPress={() => setPicking(true)} />
      {picking && (
        <RecipePicker
          title={t('tier.partFor', { name })}
          coveringsFirst
          onPick={tier.addPart}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { marginTop: space.xs }, sizes: { gap: space.xs } });
