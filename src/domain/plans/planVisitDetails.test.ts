import { buildService } from '../../../test/support/builders';

import { distributeServices } from './planVisitDetails';

const crown = buildService({ name: 'Crown', durationMin: 90 });
const filling = buildService({ name: 'Filling', durationMin: 45 });

test('gives a visit without a service the plan title and the default duration', () => {
  expect(distributeServices([crown], 2, 'Upper jaw')).toEqual([
    { title: 'Crown', serviceId: crown.id, durationMinutes: 90 },
    { title: 'Upper jaw', serviceId: null, durationMinutes: 30 },
  ]);
});

test('combines services when there are more of them than visits', () => {
  expect(distributeServices([crown, filling, filling, filling, filling], 2, 'Upper jaw')).toEqual([
    { title: 'Crown, Filling × 2', serviceId: crown.id, durationMinutes: 180 },
    { title: 'Filling × 2', serviceId: filling.id, durationMinutes: 90 },
  ]);
});

test('limits a combined visit to the longest title and duration', () => {
  const longService = buildService({ name: 'x'.repeat(80), durationMin: 480 });

  expect(distributeServices([longService, crown], 1, 'Upper jaw')).toMatchObject([
    { title: `${'x'.repeat(79)}…`, durationMinutes: 480 },
  ]);
});

test('returns no visits for a count of 0', () => {
  expect(distributeServices([crown], 0, 'Upper jaw')).toEqual([]);
});
