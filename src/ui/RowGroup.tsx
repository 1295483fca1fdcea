import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated';

import { Card } from './Card';
import { Divider } from './Divider';
import { ANIMATION_DURATION_MS } from './theme/metrics';
import { FADE_TRANSITIONS } from './theme/transitions';

const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

interface RowGroupProps extends PropsWithChildren {
  /** Animates the rows that are added or removed after the first render. */
  isAnimated?: boolean;
}

/** A card of a few rows, with a divider between them. A long list uses VirtualList. */
export function RowGroup({ children, isAnimated }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  const Row = isAnimated ? AnimatedRow : View;
  return (
    <LayoutAnimationConfig skipEntering skipExiting={isAnimated}>
      <Card style={{ padding: 0, overflow: 'hidden' }}>
        {rows.map((row, index) => (
          <Row key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Row>
        ))}
      </Card>
    </LayoutAnimationConfig>
  );
}

function AnimatedRow(props: PropsWithChildren): ReactNode {
  return <Animated.View {...FADE_TRANSITIONS} layout={ROW_TRANSITION} {...props} />;
}
