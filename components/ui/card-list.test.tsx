import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CardList } from './card-list';

// The real list, which other tests replace. Jest lays nothing out, so it is given sizes.
jest.mock('@shopify/flash-list', () => jest.requireActual('@shopify/flash-list'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(640),
    measureFirstChildLayout: sized(640),
    measureItemLayout: sized(100),
  };
});

const list = (data) => (
  <CardList data={data} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />
);

test("a card's size that is reported after the list has shrunk is ignored", async () => {
  render(list(['SO-1', 'SO-2', 'SO-3']));
  let cell = await screen.findByText('SO-3');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await act(async () => screen.rerender(list(['SO-1'])));
  expect(() => onLayout({ nativeEvent: { layout: { width: 328, height: 150 } } })).not.toThrow();
  expect(screen.queryByText('SO-3')).toBeNull();
});
