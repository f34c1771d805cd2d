import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

const Cell = (props) => <View {...props} testID={`cell-${props.index}`} />;

function LetterList({ letters }) {
  return <FlashList data={letters} renderItem={({ item }) => <Text>{item}</Text>} CellRendererComponent={Cell} />;
}

test('ignores a layout event that arrives after its row has left the list', () => {
  render(<LetterList letters={['a', 'b', 'c']} />);
  const { onLayout } = screen.getByTestId('cell-2').props;

  screen.rerender(<LetterList letters={['a']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 40 } } })).not.toThrow();
});
