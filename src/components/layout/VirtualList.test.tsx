import { render, screen } from '@testing-library/react-native';
import { Text, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { VirtualList } from './VirtualList';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 70 } },
} as LayoutChangeEvent;

jest.useFakeTimers();

function TitleList({ titles }: { titles: string[] }) {
  return <VirtualList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores a late layout event of a row that was removed', () => {
  render(<TitleList titles={['Chai', 'Taxi']} />);
  const lastCellProps = screen.UNSAFE_getAllByType(View).at(-1)?.props as Required<ViewProps>;

  screen.rerender(<TitleList titles={['Chai']} />);

  expect(() => lastCellProps.onLayout(LAYOUT_EVENT)).not.toThrow();
});
