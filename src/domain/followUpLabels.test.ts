import { buildFollowUp, TODAY } from '../../test/support/builders';

import { formatFollowUpDate } from './followUpLabels';
import { createDateFormatters } from './format/dateFormatters';
import { DEFAULT_LOCALE } from './format/locale';

test.each([
  [{ dueDate: '2027-01-10' }, '2 days overdue'],
  [{ dueDate: '2027-01-11' }, 'Yesterday'],
  [{ dueDate: TODAY }, 'Today'],
  [{ dueDate: '2027-01-19' }, 'Jan 19'],
  [{ done: true, doneAt: `${TODAY}T08:00:00` }, 'Done today'],
  [{ done: true, doneAt: '2027-01-08T08:00:00' }, 'Done Jan 8'],
  [{ done: true, doneAt: null }, 'Done'],
])('formats %j as "%s"', (fields, expectedText) => {
  const formatters = createDateFormatters(DEFAULT_LOCALE);

  expect(formatFollowUpDate(buildFollowUp(fields), TODAY, formatters)).toBe(expectedText);
});
