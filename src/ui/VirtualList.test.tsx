import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

function createList(labels: string[]) {
  return <VirtualList data={labels} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(label: string) {
  let element = screen.getByText(label);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

test('ignores a layout event that arrives after its row was removed', () => {
  jest.useFakeTimers();
  render(createList(['first', 'last']));
  const onLayout = getCellLayoutHandler('last');

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 64 } } })).not.toThrow();
});
