import {useState} from 'react';

import {useListReviewsPagesQuery} from '../../api';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {formatCount} from '../../utils/text';
import {ReviewCard} from './ReviewCard';

const STAR_FILTERS = [undefined, 5, 4, 3, 2, 1];

export function ReviewsScreen({navigation, route}) {
  const [stars, setStars] = useState(undefined);
  const query = useListReviewsPagesQuery({
    productId: route.params.productId,
    stars,
  });

  return (
    <Screen header={<ScreenHeader title="Reviews" />}>
      <ChipGroup isScrollable role="radiogroup" aria-label="Rating">
        {STAR_FILTERS.map(value => (
          <Chip
            key={value ?? 'all'}
            role="radio"
            label={value ? formatCount(value, 'star') : 'All'}
            isSelected={value === stars}
            onPress={() => setStars(value)}
          />
        ))}
      </ChipGroup>
      <PagedList
        key={stars}
        query={query}
        renderItem={({item}) => <ReviewCard review={item} />}
        skeleton={<CardListSkeleton cardCount={4} bodyHeight={40} />}
        emptyState={
          <EmptyState
            icon="star-outline"
            title={stars ? `No ${stars}-star reviews` : 'No reviews yet'}
            message="We’ll show them here when owners write some.">
            {stars ? (
              <Button
                label="Show all reviews"
                onPress={() => setStars(undefined)}
              />
            ) : (
              <Button label="Go back" onPress={() => navigation.goBack()} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
