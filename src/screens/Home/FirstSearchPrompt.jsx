import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet} from 'react-native';

import headphonesImage from '../../../assets/images/headphones-scandi.webp';
import mugImage from '../../../assets/images/mug-playful.webp';
import {Card} from '../../components/Card';
import {Headline} from '../../components/Headline';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme';

const EXAMPLES = [
  {message: 'A playful mug under £30', image: mugImage},
  {message: 'Headphones, nothing leather', image: headphonesImage},
];

export function FirstSearchPrompt() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Headline
        variant="subheading"
        title="Ask in your own words"
        subtitle="We’ll find it and compare the shops. Try one:"
      />
      {EXAMPLES.map(({message, image}) => (
        <Touchable
          key={message}
          aria-label={message}
          onPress={() => navigation.navigate('Chat', {message})}
          style={styles.example}>
          <Image source={image} style={styles.image} />
          <Text weight="medium" style={styles.message}>
            “{message}”
          </Text>
          <Icon name="arrow-right" size={18} color="primary" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  image: {width: 40, height: 40, borderRadius: radii.control},
  message: {flex: 1},
});
