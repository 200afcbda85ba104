import {StyleSheet, View} from 'react-native';

import {Icon} from './Icon';

function getStarIcon(filledFraction) {
  if (filledFraction >= 0.75) {
    return 'star';
  }
  return filledFraction >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function StarRating({score, size = 18}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${score.toFixed(1)} out of 5 stars`}
      style={styles.stars}>
      {Array.from({length: 5}, (_, index) => (
        <Icon
          key={index}
          name={getStarIcon(score - index)}
          size={size}
          color="primary"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row'},
});
