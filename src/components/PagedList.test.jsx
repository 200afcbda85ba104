import {act, screen} from '@testing-library/react-native';

import {mockApi} from '../../test/support/fakeApi';
import {renderScreen} from '../../test/support/renderScreen';
import {api, useListOrdersPagesQuery} from '../api';
import {PagedList} from './PagedList';
import {Text} from './Text';

function buildPage(secondTitle) {
  const items = [
    {id: 'order-1', title: 'Vase'},
    {id: 'order-2', title: secondTitle},
  ];
  return {items, nextCursor: null};
}

it('renders only the changed row after a refetch', async () => {
  const {routes} = mockApi({'GET /orders': buildPage('Lamp')});
  const renderItem = jest.fn(({item}) => <Text>{item.title}</Text>);
  function OrderList() {
    const query = useListOrdersPagesQuery({});
    return <PagedList query={query} renderItem={renderItem} />;
  }
  const {store} = await renderScreen(OrderList);
  await screen.findByText('Lamp');
  renderItem.mockClear();
  routes['GET /orders'] = buildPage('Kettle');

  await act(async () => store.dispatch(api.util.invalidateTags(['Orders'])));
  await screen.findByText('Kettle');

  expect(renderItem.mock.calls).toMatchObject([[{item: {id: 'order-2'}}]]);
});
