import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {renderScreen} from '../../test/support/renderScreen';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

function SheetScreen({navigation}) {
  return (
    <BottomSheet isOpen title="Approve" onClose={jest.fn()}>
      <Button
        label="Add a card"
        onPress={() => navigation.navigate('AddCard')}
      />
    </BottomSheet>
  );
}

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(SheetScreen);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('hides while another screen is focused', async () => {
  const {user} = await renderScreen(SheetScreen, {otherRoutes: ['AddCard']});

  await user.press(screen.getByRole('button', {name: 'Add a card'}));

  expect(
    screen.queryByText('Approve', {includeHiddenElements: true}),
  ).toBeNull();
});
