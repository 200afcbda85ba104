import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {ProductCard} from '../../components/ProductCard';
import {ProductGrid} from '../../components/ProductGrid';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {DestinationButton} from './DestinationButton';
import {HiddenCard} from './HiddenCard';

function ConstraintChips({constraints, onSend}) {
  return (
    <ChipGroup isScrollable>
      {constraints.map(({key, label}) => (
        <Chip
          key={key}
          isSelected
          label={label}
          aria-label={`Remove ${label}`}
          trailingIcon="close"
          onPress={() =>
            onSend({text: `Drop “${label}”`, removedConstraint: key})
          }
        />
      ))}
    </ChipGroup>
  );
}

/** Only the latest answer has chips, because they act on the request as it now stands. */
export const AssistantMessage = memo(function AssistantMessageContent({
  message,
  isLatest,
  onSend,
}) {
  const {answers, constraints, destination, recommendations} = message.reply;
  return (
    <View style={styles.message}>
      <Text variant="bodyLarge" style={styles.inset}>
        {message.text}
      </Text>
      {isLatest && constraints.length > 0 && (
        <ConstraintChips constraints={constraints} onSend={onSend} />
      )}
      {recommendations.length > 0 && (
        <View style={styles.inset}>
          <ProductGrid>
            {recommendations.map(({isHidden, ...card}) =>
              isHidden ? (
                <HiddenCard key={card.product.id} />
              ) : (
                <ProductCard key={card.product.id} {...card} />
              ),
            )}
          </ProductGrid>
        </View>
      )}
      {isLatest && answers.length > 0 && (
        <View style={styles.inset}>
          <ChipGroup>
            {answers.map(answer => (
              <Chip
                key={answer.text}
                label={answer.text}
                onPress={() => onSend(answer)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      {destination && <DestinationButton destination={destination} />}
    </View>
  );
});

const styles = StyleSheet.create({
  message: {gap: spacing.sm},
  inset: {paddingHorizontal: spacing.gutter},
});
