import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Gradient} from '../../components/Gradient';
import {Headline} from '../../components/Headline';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';
import {PickCarousel, PickCarouselSkeleton} from './PickCarousel';
import {SectionBoundary} from './SectionBoundary';
import {TasteTestInvitation} from './TasteTestInvitation';

const CAROUSEL_PICK_COUNT = 8;

function TintedSection({children}) {
  return (
    <View style={styles.section}>
      <Gradient color="primaryLight" opacities={[1, 0.5]} />
      {children}
    </View>
  );
}

function StoreSection({store}) {
  const navigation = useNavigation();
  if (store.needsTasteTest) {
    return (
      <TintedSection>
        <TasteTestInvitation />
      </TintedSection>
    );
  }

  const picks = store.picks
    .filter(
      pick => pick.feedback !== 'dislike' && pick.product.totalPence !== null,
    )
    .slice(0, CAROUSEL_PICK_COUNT);
  if (picks.length === 0) {
    return null;
  }
  return (
    <TintedSection>
      <Headline
        variant="heading"
        title="Your Friday picks"
        subtitle="Prices include delivery and our fee"
        style={styles.headline}
        action={
          <Button
            variant="link"
            label="See all"
            aria-label="See all your picks"
            onPress={() => openTab(navigation, 'YourStore')}
          />
        }
      />
      <PickCarousel picks={picks} />
    </TintedSection>
  );
}

export function WeeklyPicks({query}) {
  const skeleton = (
    <TintedSection>
      <Skeleton width="55%" height={48} style={styles.headline} />
      <PickCarouselSkeleton />
    </TintedSection>
  );
  return (
    <SectionBoundary
      query={query}
      errorTitle="Your picks didn’t load"
      skeleton={skeleton}>
      {store => <StoreSection store={store} />}
    </SectionBoundary>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, paddingVertical: spacing.md},
  headline: {marginHorizontal: spacing.gutter},
});
