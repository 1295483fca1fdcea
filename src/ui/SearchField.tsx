import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, useInputBoxStyles } from './InputBox';

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ accessibilityLabel, ...props }: SearchFieldProps): ReactNode {
  const styles = useInputBoxStyles();
  return (
    <InputBox
      {...props}
      role="searchbox"
      aria-label={accessibilityLabel}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="muted"
            accessibilityLabel="Clear text"
            onPress={() => props.onChangeText('')}
            style={styles.trailingButton}
          />
        )
      }
    />
  );
}
