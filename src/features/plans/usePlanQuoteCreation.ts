import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { saveQuote } from '../../data/commands/quoteCommands';
import { useDatabase } from '../../data/hooks';
import { useDevice } from '../../device/DeviceContext';
import type { LineItemFields } from '../../domain/schemas/lineItemForm';
import type { CarePlan } from '../../domain/schemas/plan';
import type { StackNavigation } from '../../navigation/routes';
import { useRunCommand } from '../../ui/useRunCommand';

/** Returns a function that saves `lines` as a Draft quote for the plan, and opens that quote. */
export function usePlanQuoteCreation({
  title,
  deskFileId,
}: CarePlan): (lines: readonly LineItemFields[]) => Promise<void> {
  const database = useDatabase();
  const { createId } = useDevice();
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();

  // One id per focus: a double tap writes one quote, and a later tap never overwrites that quote.
  const quoteIdRef = useRef('');
  useFocusEffect(
    useCallback(() => {
      quoteIdRef.current = createId();
    }, [createId]),
  );

  return async (lines) => {
    const quoteId = quoteIdRef.current;
    // The plan's notes are not copied, because a quote is given to the patient.
    const isSaved = await runCommand(
      () => saveQuote(database, quoteId, { title, deskFileId, status: 'Draft', notes: '', lines }),
      { message: 'Draft quote created' },
    );
    if (isSaved) navigation.navigate('QuoteDetail', { quoteId });
  };
}
