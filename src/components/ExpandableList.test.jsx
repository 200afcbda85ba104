import {render, screen, userEvent} from '@testing-library/react-native';

import {ExpandableList} from './ExpandableList';
import {Text} from './Text';

it('shows the rows after the third on request', async () => {
  await render(
    <ExpandableList>
      {[1, 2, 3, 4, 5].map(number => (
        <Text key={number}>Row {number}</Text>
      ))}
    </ExpandableList>,
  );
  expect(screen.getAllByText(/^Row/)).toHaveLength(3);

  await userEvent.press(screen.getByRole('button', {name: 'Show all 5'}));

  expect(screen.getAllByText(/^Row/)).toHaveLength(5);
});
