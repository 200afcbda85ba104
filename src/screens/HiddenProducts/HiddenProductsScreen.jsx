import {StyleSheet, View} from 'react-native';

import {
  getErrorMessage,
  useClearProductFeedbackMutation,
  useListDislikedProductsPagesQuery,
} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {ProductImage} from '../../components/ProductImage';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {spacing} from '../../theme';
import {DISLIKE_REASON_LABELS} from '../../utils/dislikeReasons';

function HiddenProductRow({product}) {
  const [clearProductFeedback, {isLoading, isSuccess}] =
    useClearProductFeedbackMutation();
  const showToast = useToast();

  async function restoreProduct() {
    const {error} = await clearProductFeedback({productId: product.id});
    if (error) {
      showToast({message: getErrorMessage(error)});
    }
  }

  return (
    <View style={styles.row}>
      <ProductImage url={product.imageUrl} size={64} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {product.title}
        </Text>
        <Text color="textMuted">
          {DISLIKE_REASON_LABELS[product.reason] ?? 'Not for me'}
        </Text>
      </View>
      <Button
        variant="secondary"
        isCompact
        label="Unhide"
        aria-label={`Unhide ${product.title}`}
        isLoading={isLoading}
        isDisabled={isSuccess}
        onPress={restoreProduct}
      />
    </View>
  );
}

export function HiddenProductsScreen({navigation}) {
  const query = useListDislikedProductsPagesQuery({});
  return (
    <Screen header={<ScreenHeader title="Hidden products" hasDivider />}>
      <PagedList
        query={query}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon="eye-off-outline"
            title="Nothing hidden"
            message="Anything you mark “Not for me” waits here, in case you change your mind.">
            <Button label="Go back" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
        renderItem={({item}) => <HiddenProductRow product={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
