import {StyleSheet, View} from 'react-native';

import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useBasketItemCount} from '../hooks/useBasketItemCount';
import {colors, radii, spacing} from '../theme';
import {formatCount} from '../utils/text';
import {tabs} from './tabs';

function TabButton({tab, isSelected, itemCount, onPress}) {
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        itemCount > 0
          ? `${tab.label}, ${formatCount(itemCount, 'item')}`
          : tab.label
      }
      onPress={onPress}
      style={styles.tab}>
      <Text
        variant="caption"
        weight={isSelected ? 'semiBold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}>
        {tab.label}
      </Text>
      <View>
        <Icon
          name={isSelected ? tab.icon : `${tab.icon}-outline`}
          size={26}
          color={color}
        />
        {itemCount > 0 && (
          <View style={styles.count}>
            <Text variant="caption" weight="bold" allowFontScaling={false}>
              {itemCount}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function TabBar({state, navigation, insets}) {
  const basketItemCount = useBasketItemCount();

  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          isSelected={index === state.index}
          itemCount={route.name === 'Basket' ? basketItemCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: 54,
    // The label precedes the count in reading order.
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
  count: {
    position: 'absolute',
    top: -3,
    left: 16,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
});
