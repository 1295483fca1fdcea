import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { completeFollowUp, reopenFollowUp } from '../data/commands/followUpCommands';
import { useDatabase, useRecord } from '../data/hooks';
import { useCurrentDate } from '../device/CurrentTimeProvider';
import { getDeskFileTitle } from '../domain/deskFileLabels';
import { formatFollowUpDate } from '../domain/followUpLabels';
import type { FollowUp } from '../domain/schemas/followUp';
import { Checkbox } from '../ui/Checkbox';
import { useFormatters } from '../ui/FormattersContext';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useRunCommand } from '../ui/useRunCommand';

import { CallButton } from './desk-files/CallButton';

interface FollowUpRowProps {
  followUp: FollowUp;
  /** Omits the file's name and Call, for a list on the desk file's own screen. */
  isDeskFileHidden?: boolean;
  onPress: (followUpId: string) => void;
}

export const FollowUpRow = memo(function FollowUpRow({
  followUp,
  isDeskFileHidden,
  onPress,
}: FollowUpRowProps): ReactNode {
  const { id, title, dueDate, done, isSample } = followUp;
  const today = useCurrentDate();
  const formatters = useFormatters();
  const deskFile = useRecord('deskFiles', isDeskFileHidden ? null : followUp.deskFileId);
  const isOverdue = !done && dueDate < today;

  return (
    <ListRow
      title={
        done ? (
          <Text weight="medium" color="textMuted" style={styles.doneTitle}>
            {title}
          </Text>
        ) : (
          title
        )
      }
      subtitle={
        <>
          <Text variant="secondary" color={isOverdue ? 'danger' : 'textMuted'}>
            {formatFollowUpDate(followUp, today, formatters)}
          </Text>
          {deskFile && ` · ${getDeskFileTitle(deskFile)}`}
        </>
      }
      isSample={isSample}
      leadingControl={<DoneCheckbox followUp={followUp} />}
      trailingControls={!done && deskFile?.phone && <CallButton deskFile={deskFile} />}
      onPress={() => onPress(id)}
    />
  );
});

function DoneCheckbox({ followUp }: { followUp: FollowUp }): ReactNode {
  const { id, title, done, doneAt } = followUp;
  const database = useDatabase();
  const runCommand = useRunCommand();
  const markDone = (): Promise<void> => completeFollowUp(database, id, doneAt);
  const markOpen = (): Promise<void> => reopenFollowUp(database, id);

  function toggleDone(): Promise<boolean> {
    return done
      ? runCommand(markOpen, { message: 'Follow-up reopened', undoCommand: markDone })
      : runCommand(markDone, { message: 'Follow-up done', undoCommand: markOpen });
  }

  return <Checkbox label={title} isChecked={done} onPress={toggleDone} />;
}

const styles = StyleSheet.create({ doneTitle: { textDecorationLine: 'line-through' } });
