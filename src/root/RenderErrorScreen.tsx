import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/Button';

import { ErrorLayout } from './ErrorLayout';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorLayout
      icon={TriangleAlert}
      title="This screen stopped working"
      message="Nothing has been erased. Everything you saved is still on this phone."
    >
      <Button label="Back to Today" onPress={resetErrorBoundary} />
    </ErrorLayout>
  );
}
