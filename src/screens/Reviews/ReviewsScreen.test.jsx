import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {ReviewsScreen} from './ReviewsScreen';

const REVIEW = {
  id: 'review-1',
  publisher: 'Owner Voices',
  authorName: '',
  writtenAt: '2026-11-02T09:30:00Z',
  rating: 4,
  title: '',
  content: 'Lovely warm light.',
  pros: [],
  cons: ['Short cable'],
};

function renderReviews() {
  mockApi({
    'GET /products/product-1/reviews': ({query}) => ({
      items: query.stars ? [] : [REVIEW],
      nextCursor: null,
    }),
  });
  return renderScreen(ReviewsScreen, {params: {productId: 'product-1'}});
}

it('shows a review with its rating and source', async () => {
  await renderReviews();

  expect(await screen.findByText('Anonymous, via Owner Voices')).toBeVisible();
  expect(screen.getByRole('img', {name: '4.0 out of 5 stars'})).toBeVisible();
  expect(screen.getByText('Disliked: Short cable')).toBeVisible();
});

it('says when no review has the selected rating', async () => {
  const {user} = await renderReviews();

  await user.press(screen.getByRole('radio', {name: '1 star'}));

  expect(await screen.findByText('No 1-star reviews')).toBeVisible();
});
