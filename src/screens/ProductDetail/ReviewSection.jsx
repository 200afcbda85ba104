import {useNavigation} from '@react-navigation/native';

import {useGetReviewSummaryQuery} from '../../api';
import {Button} from '../../components/Button';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {Text} from '../../components/Text';
import {formatCount} from '../../utils/text';
import {ReviewSummary} from './ReviewSummary';
import {Section} from './Section';
import {SectionQueryBoundary} from './SectionQueryBoundary';

export function ReviewSection({product}) {
  const navigation = useNavigation();
  const hasReviews = product.reviewCount > 0;
  const query = useGetReviewSummaryQuery(
    {productId: product.id},
    {skip: !hasReviews},
  );

  return (
    <Section title="What owners say">
      {hasReviews ? (
        <>
          <SectionQueryBoundary
            query={query}
            errorMessage="The review summary didn’t load."
            skeleton={<Skeleton height={200} />}>
            {summary => <ReviewSummary product={product} summary={summary} />}
          </SectionQueryBoundary>
          <Button
            variant="secondary"
            isCompact
            label={`Read ${formatCount(product.reviewCount, 'review')}`}
            onPress={() =>
              navigation.navigate('Reviews', {productId: product.id})
            }
          />
        </>
      ) : (
        <Text color="textMuted">We haven’t found any reviews of this yet.</Text>
      )}
    </Section>
  );
}
