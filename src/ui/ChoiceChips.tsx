import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export interface ChoiceProps<Option extends string | number> {
  options: readonly Option[];
  value: Option | null;
  onChange: (option: Option) => void;
  getLabel?: (option: Option) => string;
}

export function ChoiceChips<Option extends string | number>({
  options,
  value,
  onChange,
  getLabel = String,
}: ChoiceProps<Option>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
