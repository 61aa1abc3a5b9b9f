import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenList } from './ScreenList';

jest.mock('expo-router', () => ({ useScrollToTop: jest.fn() }));

function NameList({ names }) {
  return <ScreenList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores a late layout event from a removed row', () => {
  jest.useFakeTimers();
  render(<NameList names={['Tesco', 'Boots']} />);
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.index === 1,
  ).props;

  screen.rerender(<NameList names={['Tesco']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 358, height: 64 } } })).not.toThrow();
});
