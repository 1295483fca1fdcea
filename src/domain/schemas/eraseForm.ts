import * as v from 'valibot';

import { createTextInputSchema } from './inputs';

export const ERASE_CONFIRMATION_WORD = 'ERASE';

export const eraseFormSchema = v.object({
  confirmation: createTextInputSchema(
    v.pipe(
      v.string(),
      v.toUpperCase(),
      v.value(ERASE_CONFIRMATION_WORD, `Type the word ${ERASE_CONFIRMATION_WORD} to continue`),
    ),
  ),
});
