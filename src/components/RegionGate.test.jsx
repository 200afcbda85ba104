import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../test/support/fakeApi';
import {renderScreen} from '../../test/support/renderScreen';
import {RegionGate} from './RegionGate';
import {Text} from './Text';

function GatedForm() {
  return (
    <RegionGate>
      <Text>Form</Text>
    </RegionGate>
  );
}

it('replaces the form for a Jersey postcode', async () => {
  mockApi({'GET /region': {isAvailable: false, postcode: 'JE2 3AB'}});

  await renderScreen(GatedForm);

  expect(
    await screen.findByText('Not available for your region'),
  ).toBeVisible();
  expect(screen.getByText(/JE2 3AB is outside the UK/)).toBeVisible();
  expect(screen.queryByText('Form')).toBeNull();
});

it.each([
  ['for a UK postcode', {isAvailable: true, postcode: 'BS1 4DJ'}],
  ['when the check fails', respondWithError(500, 'internal_error')],
])('shows the form %s', async (_name, response) => {
  mockApi({'GET /region': response});

  await renderScreen(GatedForm);

  expect(await screen.findByText('Form')).toBeVisible();
});
