import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Headline} from '../../components/Headline';
import {colors, radii, spacing} from '../../theme';
import {TASTE_STYLES} from '../../utils/tasteStyles';

const {scandi, playful, classic} = TASTE_STYLES;

export function TasteTestInvitation() {
  const navigation = useNavigation();
  return (
    <View style={styles.invitation}>
      <Headline
        variant="heading"
        title="What’s your style?"
        subtitle="A minute of tapping, then new picks every Friday."
      />
      <View aria-hidden style={styles.pictures}>
        {[scandi, playful, classic].map(({label, image}) => (
          <View key={label} style={styles.frame}>
            <Image source={image} style={styles.image} />
          </View>
        ))}
      </View>
      <Button
        label="Find your style"
        onPress={() => navigation.navigate('TasteTest')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  pictures: {flexDirection: 'row', gap: spacing.sm},
  frame: {
    flex: 1,
    aspectRatio: 1,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  image: {width: '100%', height: '100%', borderRadius: radii.control},
});
