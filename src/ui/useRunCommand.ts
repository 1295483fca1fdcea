import { useCallback } from 'react';

import { useShowToast } from './toast/ToastProvider';
import { SAVE_ERROR_MESSAGE } from './useSubmission';

type Command = () => Promise<unknown>;

interface SuccessFeedback {
  message: string;
  /** Adds Undo to the toast. */
  undoCommand?: Command;
}

/** Resolves to whether `command` succeeded. Never rejects. */
type RunCommand = (command: Command, feedback?: SuccessFeedback) => Promise<boolean>;

/** Runs a one-tap command, and reports its result in a toast. The function's identity is stable. */
export function useRunCommand(): RunCommand {
  const showToast = useShowToast();

  return useCallback<RunCommand>(
    async (command, feedback) => {
      async function runOrReportError(step: Command): Promise<boolean> {
        try {
          await step();
          return true;
        } catch {
          showToast({ message: SAVE_ERROR_MESSAGE, kind: 'error' });
          return false;
        }
      }

      const hasSucceeded = await runOrReportError(command);
      if (hasSucceeded && feedback) {
        const { message, undoCommand } = feedback;
        const action = undoCommand && {
          label: 'Undo',
          onPress: () => runOrReportError(undoCommand),
        };
        showToast({ message, action });
      }
      return hasSucceeded;
    },
    [showToast],
  );
}
