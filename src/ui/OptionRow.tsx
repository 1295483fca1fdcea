import type { ReactNode } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  role = 'radio',
  isSelected,
  onPress,
  ...content
}: OptionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isSelected} hasHaptic onPress={onPress}>
      <ListRow {...content} trailing={<CheckMark isChecked={isSelected} />} />
    </Touchable>
  );
}
