import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { Card } from './Card';
import { Divider } from './Divider';
import { ANIMATION_DURATION_MS } from './theme/metrics';

const ROW_TRANSITIONS = {
  entering: FadeIn.duration(ANIMATION_DURATION_MS),
  exiting: FadeOut.duration(ANIMATION_DURATION_MS),
  layout: LinearTransition.duration(ANIMATION_DURATION_MS),
};

interface RowGroupProps extends PropsWithChildren {
  /** Animates the rows that are added or removed after the first render. */
  isAnimated?: boolean;
}

/** A card of a few rows, with a divider between them. A long list uses VirtualList. */
export function RowGroup({ children, isAnimated }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Card style={{ padding: 0, overflow: 'hidden' }}>
        {rows.map((row, index) => (
          <Animated.View key={row.key} {...(isAnimated && ROW_TRANSITIONS)}>
            {index > 0 && <Divider />}
            {row}
          </Animated.View>
        ))}
      </Card>
    </LayoutAnimationConfig>
  );
}
