import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {StarRating} from '../../components/StarRating';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/text';

function RatingDistribution({product, distribution}) {
  return (
    <View style={styles.distribution}>
      <View style={styles.score}>
        <Text variant="display">{product.reviewScore.toFixed(1)}</Text>
        <StarRating score={product.reviewScore} />
        <Text variant="caption" color="textMuted">
          {formatCount(product.reviewCount, 'review')}
        </Text>
      </View>
      <View style={styles.fill}>
        {distribution.map(({stars, reviewCount}) => (
          <View key={stars} style={styles.row}>
            <Text
              aria-hidden
              variant="caption"
              color="textMuted"
              style={styles.stars}>
              {stars}
            </Text>
            <ProgressBar
              fraction={reviewCount / product.reviewCount}
              label={`${formatCount(stars, 'star')}: ${formatCount(reviewCount, 'review')}`}
              style={styles.fill}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

function AspectRow({aspect: {name, mentionCount, positivePercent}}) {
  return (
    <View style={styles.row}>
      <Text style={styles.aspectName}>
        {name}{' '}
        <Text variant="caption" color="textMuted">
          ({mentionCount})
        </Text>
      </Text>
      <ProgressBar
        fraction={positivePercent / 100}
        label={`${name}: positive mentions`}
        style={styles.fill}
      />
      <Text variant="label" align="right" style={styles.percent}>
        {positivePercent}%
      </Text>
    </View>
  );
}

function HighlightCard({label, tone, highlight}) {
  return (
    <Card style={styles.highlight}>
      <View style={[styles.row, styles.highlightHeader]}>
        <Badge tone={tone} label={label} />
        <Text variant="caption" color="textMuted">
          {highlight.aspect} · {formatCount(highlight.reviewCount, 'review')}
        </Text>
      </View>
      <Text numberOfLines={6}>“{highlight.quote}”</Text>
    </Card>
  );
}

/** @param {{summary: import('../../api/generated/types').ReviewSummary}} props */
export function ReviewSummary({product, summary}) {
  const {aspects, mostPraised, mainCaveat} = summary;
  return (
    <>
      <RatingDistribution
        product={product}
        distribution={summary.distribution}
      />
      {!summary.hasEnoughReviews && (
        <Text color="textMuted">That’s too few reviews to sum up fairly.</Text>
      )}
      {aspects.length > 0 && (
        <Text variant="overline" color="textMuted">
          Positive mentions
        </Text>
      )}
      {aspects.map(aspect => (
        <AspectRow key={aspect.name} aspect={aspect} />
      ))}
      {mostPraised && (
        <HighlightCard
          label="Most praised"
          tone="success"
          highlight={mostPraised}
        />
      )}
      {mainCaveat && (
        <HighlightCard
          label="Worth knowing"
          tone="accent"
          highlight={mainCaveat}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  distribution: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl},
  score: {gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  stars: {fontVariant: ['tabular-nums']},
  aspectName: {width: '40%'},
  percent: {minWidth: 40},
  highlight: {gap: spacing.sm},
  highlightHeader: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
