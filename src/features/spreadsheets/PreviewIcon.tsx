import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../ui/IconTile';

/** An IconTile that is padded to the size of a DeskFileAvatar, so that all preview rows align. */
export function PreviewIcon(props: ComponentProps<typeof IconTile>): ReactNode {
  return (
    <View style={{ padding: 3 }}>
      <IconTile {...props} />
    </View>
  );
}
