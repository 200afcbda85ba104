import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {StarRating} from '../../components/StarRating';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatRecentDate} from '../../utils/dates';

function PointList({label, color, points}) {
  if (points.length === 0) {
    return null;
  }
  return (
    <Text>
      <Text variant="label" color={color}>
        {label}:
      </Text>{' '}
      {points.join(' · ')}
    </Text>
  );
}

/** @param {{review: import('../../api/generated/types').ReviewView}} props */
export function ReviewCard({review}) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <StarRating score={review.rating} size={16} />
        <Text variant="caption" color="textMuted">
          {formatRecentDate(review.writtenAt)}
        </Text>
      </View>
      {Boolean(review.title) && <Text variant="label">{review.title}</Text>}
      {Boolean(review.content) && <Text>{review.content}</Text>}
      <PointList label="Liked" color="success" points={review.pros} />
      <PointList label="Disliked" color="accent" points={review.cons} />
      <Text variant="caption" color="textMuted">
        {review.authorName || 'Anonymous'}, via {review.publisher}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
