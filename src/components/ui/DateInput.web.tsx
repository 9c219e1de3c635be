import { useState } from 'react';
import { colors, radii, space, TOUCH, type } from '@/theme';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  // A date passes through incomplete values as it is typed; the form hears only whole ones.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? value}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={({ target }) => {
        const isWhole = target.value !== '' && target.validity.valid;
        setTyped(isWhole ? null : target.value);
        if (isWhole) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
}

const style = {
  ...type.body,
  boxSizing: 'border-box',
  width: '100%',
  minHeight: TOUCH + 2,
  padding: `0 ${space.sm}px`,
  border: `1px solid ${colors.ink}`,
  borderRadius: radii.md,
  background: colors.card,
  color: colors.ink,
} as const;
