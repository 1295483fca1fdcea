import { act, fireEvent, screen } from '@testing-library/react-native';

import { PICKER_LABEL } from './fakeAdapters';

type Name = string | RegExp;

const FLUSH_DURATION_MS = 50;

/** Runs `action`, then the promises, short timers and renders that follow from it. */
export async function flushUpdates(action?: () => void) {
  await act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
}

/** Presses the element with `role` whose label, or the text of one descendant, matches `name`. */
export async function pressControl(
  role: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab',
  name: Name,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Presses a chip, a segment or an option row. */
export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function openMoreItem(title: string) {
  await openTab('More');
  await pressButton(title);
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function blurField(label: Name) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushUpdates();
}

/** Confirms `value`, a LocalDate or a LocalTime, in the open date picker. */
export async function confirmPickerValue(value: string) {
  await typeText(PICKER_LABEL, value);
  await pressButton('Done');
}

/** Sets the DateTimeButton with `label`. */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}:`));
  await confirmPickerValue(value);
}
