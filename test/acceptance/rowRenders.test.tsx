import { screen } from '@testing-library/react-native';
import { PieChart } from 'react-native-gifted-charts';

import { buildAppointment, buildFollowUp, buildPlan, TODAY } from '../support/builders';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PRACTICE = {
  appointments: [
    buildAppointment({ title: 'Check-up', start: `${TODAY}T09:00`, status: 'Checked In' }),
    buildAppointment({ title: 'Cleaning', start: `${TODAY}T10:00` }),
    buildAppointment({ title: 'Filling', start: `${TODAY}T11:00` }),
    buildAppointment({ title: 'Whitening', start: `${TODAY}T14:00` }),
  ],
  followUps: [buildFollowUp({ title: 'Return the call' })],
  plans: [buildPlan({ title: 'Implant' })],
};

// An element receives a new props object each time that its parent renders.
function trackRerender(getElement: () => { props: object }) {
  const initialProps = getElement().props;
  return () => getElement().props !== initialProps;
}

function advanceOneMinute() {
  return flushUpdates(() => jest.advanceTimersByTime(60_000));
}

describe('on Today', () => {
  beforeEach(() => renderApp(PRACTICE));

  test.each([
    ['Next appointment', true],
    ['Check-up', false],
    ['Whitening', false],
    ['Return the call', false],
    ['Implant', false],
    ['Collected', false],
    ['No Show', false],
    ['Visit volume', false],
  ])('a check-in re-renders "%s": %s', async (text, isExpected) => {
    const hasRerendered = trackRerender(() => screen.getByText(text));

    await pressButton('Check in Cleaning');

    expect(hasRerendered()).toBe(isExpected);
  });

  test.each(['Next appointment', 'Whitening', 'Return the call', 'Implant', 'Collected'])(
    'a clock tick does not re-render "%s"',
    async (text) => {
      const hasRerendered = trackRerender(() => screen.getByText(text));

      await advanceOneMinute();

      expect(hasRerendered()).toBe(false);
    },
  );

  test('a commit that changes no appointment does not re-render the donut', async () => {
    const hasRerendered = trackRerender(() => screen.UNSAFE_getByType(PieChart));

    await pressControl('checkbox', 'Return the call');

    expect(hasRerendered()).toBe(false);
  });
});

describe.each(['Agenda', 'Day'])('in the %s view', (view) => {
  beforeEach(async () => {
    await renderApp(PRACTICE);
    await openTab('Schedule');
    await selectOption(view);
  });

  test.each([
    ['Filling', true],
    ['Whitening', false],
  ])('a status change of "Filling" re-renders "%s": %s', async (text, isExpected) => {
    const hasRerendered = trackRerender(() => screen.getByText(text));
    await pressButton('Filling');

    await pressButton('Check in');
    await pressButton('Back');

    expect(hasRerendered()).toBe(isExpected);
  });

  test('a clock tick re-renders no visit', async () => {
    const hasRerendered = trackRerender(() => screen.getByText('Whitening'));

    await advanceOneMinute();

    expect(hasRerendered()).toBe(false);
  });
});
