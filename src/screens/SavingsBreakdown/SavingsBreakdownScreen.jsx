import {StyleSheet, View} from 'react-native';

import {useGetSavingsQuery, useListSavingsPagesQuery} from '../../api';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {Headline} from '../../components/Headline';
import {PagedList} from '../../components/PagedList';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {Text} from '../../components/Text';
import {colors, spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {SavingRow} from './SavingRow';

function renderSaving({item}) {
  return <SavingRow saving={item} />;
}

function Totals({savings}) {
  return (
    <>
      <Card style={styles.totals}>
        <View accessible style={styles.figure}>
          <Text variant="overline" color="primary">
            Yours to keep
          </Text>
          <Text variant="display" color="primaryDark">
            {formatPence(savings.totalPence)}
          </Text>
        </View>
        <DetailRow
          label="Saved and refunded"
          value={formatPence(savings.savedPence)}
        />
        <DetailRow
          label="Less our fees"
          value={formatPence(savings.feesPence)}
        />
        {savings.monthlyPence > 0 && (
          <DetailRow
            label="Still saving"
            value={`${formatPence(savings.monthlyPence)} a month`}
            valueWeight="semiBold"
          />
        )}
        {savings.feesPence > savings.savedPence && (
          <Text variant="caption" color="textMuted">
            Your total starts to grow once your monthly savings have covered the
            one-off costs.
          </Text>
        )}
      </Card>
      <Headline
        variant="heading"
        title="Where it came from"
        subtitle="We count refunds and whole months that have passed, never a forecast."
        style={styles.headline}
      />
    </>
  );
}

function NoSavings({onNewTask}) {
  return (
    <EmptyState
      icon="piggy-bank-outline"
      sideIcons={['trending-down', 'cash-refund']}
      title="Nothing saved yet"
      message="Every refund, lower bill and cancelled subscription adds up here.">
      <Button label="Start a task" onPress={onNewTask} />
    </EmptyState>
  );
}

export function SavingsBreakdownScreen({navigation}) {
  const savingsQuery = useGetSavingsQuery();
  const pagesQuery = useListSavingsPagesQuery({});

  function renderList(savings) {
    const query = {
      ...pagesQuery,
      // The totals include the first page, so the list opens at once and offline.
      currentData: pagesQuery.currentData ?? {pages: [savings]},
      refetch: () =>
        Promise.all([savingsQuery.refetch(), pagesQuery.refetch()]),
    };
    return (
      <PagedList
        query={query}
        keyExtractor={item => item.taskId}
        renderItem={renderSaving}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<Totals savings={savings} />}
        emptyState={
          <NoSavings onNewTask={() => navigation.navigate('NewTask')} />
        }
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Saved so far" />}>
      <QueryBoundary query={savingsQuery} skeleton={<CardListSkeleton />}>
        {renderList}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: spacing.sm},
  totals: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 0,
    backgroundColor: colors.primarySurface,
  },
  figure: {gap: spacing.xs, marginBottom: spacing.xs},
  headline: {marginTop: spacing.xl, marginBottom: spacing.xs},
});
