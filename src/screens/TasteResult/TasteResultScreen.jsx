import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionBar} from '../../components/ActionBar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Gradient} from '../../components/Gradient';
import {Illustration} from '../../components/Illustration';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';
import {formatTasteName, TASTE_STYLES} from '../../utils/tasteStyles';
import {ChosenPictures} from './ChosenPictures';

function StyleCard({styleResult: {style, chosenCount, shownCount}}) {
  const {label, description} = TASTE_STYLES[style];
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <Text variant="subheading">{label}</Text>
        <Badge label={`You chose ${chosenCount} of ${shownCount}`} />
      </View>
      <Text color="textMuted">{description}</Text>
    </Card>
  );
}

/** Shows `route.params.result`, the response to a completed test. */
export function TasteResultScreen({navigation, route}) {
  const styleResults = route.params.result.styles;
  const hasStyles = styleResults.length > 0;
  return (
    <Screen header={<ScreenHeader isModal />}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Gradient color="primaryLight" opacities={[0, 0.9, 0]} />
          {hasStyles ? (
            <ChosenPictures
              imageUrls={styleResults.flatMap(({imageUrls}) => imageUrls)}
            />
          ) : (
            <Illustration icon="palette-outline" />
          )}
          <Text variant="overline" color="primary" style={styles.overline}>
            Your style is
          </Text>
          <Text role="heading" variant="display" align="center">
            {formatTasteName(styleResults.map(({style}) => style))}
          </Text>
          {!hasStyles && (
            <Text variant="bodyLarge" color="textMuted" align="center">
              Nothing stood out this time. Thumbs up or down in your store will
              teach us more.
            </Text>
          )}
        </View>
        {styleResults.map(styleResult => (
          <StyleCard key={styleResult.style} styleResult={styleResult} />
        ))}
      </ScrollView>
      <ActionBar>
        <Button
          label="See your store"
          onPress={() => openTab(navigation, 'YourStore')}
        />
        <Button
          variant="link"
          label="Not quite? Edit your taste"
          onPress={() => navigation.popTo('YourTaste')}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xl,
  },
  hero: {alignItems: 'center', gap: spacing.sm, padding: spacing.gutter},
  overline: {marginTop: spacing.xl},
  card: {gap: spacing.xs, marginHorizontal: spacing.gutter},
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
