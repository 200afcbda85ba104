import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, sizes, spacing} from '../../theme';
import {SAVINGS_TABS} from './tabs';
import {useAlertCount} from './useAlertCount';

function Tab({label, count, isSelected, onPress}) {
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? `${label}, ${count} to review` : label}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}>
      <Text
        weight={isSelected ? 'semiBold' : 'medium'}
        color={isSelected ? 'primary' : 'textMuted'}>
        {label}
      </Text>
      {count > 0 && <Badge tone="warning" label={count} style={styles.count} />}
    </Touchable>
  );
}

export function SavingsTabs({selectedTab, attentionCounts, onSelect}) {
  const alertCount = useAlertCount();
  const scrollRef = useRef(null);

  /** The tabs overflow a narrow phone, or any phone with large text. */
  function revealTab(tab) {
    if (SAVINGS_TABS.indexOf(tab) < SAVINGS_TABS.length / 2) {
      scrollRef.current?.scrollTo({x: 0});
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  function selectTab(tab) {
    revealTab(tab);
    onSelect(tab);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => revealTab(selectedTab)}
        contentContainerStyle={styles.tabs}>
        {SAVINGS_TABS.map(tab => (
          <Tab
            key={tab.name}
            label={tab.label}
            count={tab.taskType ? attentionCounts?.[tab.taskType] : alertCount}
            isSelected={tab === selectedTab}
            onPress={() => selectTab(tab)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: {borderBottomColor: colors.primary},
  count: {paddingHorizontal: 6, paddingVertical: 1},
});
