import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from '../../ui/IconTile';
import { OptionRow } from '../../ui/OptionRow';

interface NextStepRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function NextStepRow({ icon, isChecked, onChange, ...texts }: NextStepRowProps): ReactNode {
  return (
    <OptionRow
      {...texts}
      role="checkbox"
      leading={<IconTile icon={icon} tone={isChecked ? 'teal' : 'gray'} />}
      isSelected={isChecked}
      onPress={() => onChange(!isChecked)}
    />
  );
}
