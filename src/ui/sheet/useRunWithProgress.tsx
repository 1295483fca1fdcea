import { usePortal } from '@gorhom/portal';
import { useId } from 'react';

import type { Progress, ProgressListener } from '../../domain/batches';

import { ProgressSheet } from './ProgressSheet';

type RunWithProgress = <Result>(
  title: string,
  task: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** Shows a ProgressSheet until `task` settles, also after the calling component has unmounted. */
export function useRunWithProgress(): RunWithProgress {
  const portalName = useId();
  const { addPortal, removePortal } = usePortal();

  return (title, task) => {
    function showProgress(progress: Progress | null): void {
      addPortal(portalName, <ProgressSheet key={portalName} title={title} progress={progress} />);
    }

    showProgress(null);
    return task(showProgress).finally(() => removePortal(portalName));
  };
}
