import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Line, Path, Text as SvgText} from 'react-native-svg';

import {colors, fonts, spacing} from '../../theme';
import {calculateChartLayout, listPriceTicks} from './priceChartLayout';

const HEIGHT = 136;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_STYLE = {
  fill: colors.textMuted,
  fontFamily: fonts.regular,
  fontSize: 11,
};

/** Hidden from screen readers, as the sentence under it gives the same range. */
export function PriceChart({history}) {
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const priceTicks = listPriceTicks(history);
  const plot = {
    left: priceTicks.at(-1).label.length * LABEL_CHARACTER_WIDTH + spacing.sm,
    right: width - spacing.md,
    top: spacing.sm,
    bottom: HEIGHT - spacing.xl,
  };
  const layout = calculateChartLayout(history, priceTicks, plot);

  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        {layout.yTicks.map(({label, y}) => (
          <G key={label}>
            <Line
              x1={plot.left}
              x2={width}
              y1={y}
              y2={y}
              stroke={colors.divider}
            />
            <SvgText x={0} y={y + 4} {...LABEL_STYLE}>
              {label}
            </SvgText>
          </G>
        ))}
        {layout.xTicks.map(({label, anchor, x}) => (
          <SvgText
            key={label}
            x={x}
            y={HEIGHT - spacing.xs}
            textAnchor={anchor}
            {...LABEL_STYLE}>
            {label}
          </SvgText>
        ))}
        <Path d={layout.areaPath} fill={colors.primarySurface} />
        <Path
          d={layout.linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle
          cx={plot.right}
          cy={layout.currentY}
          r={5}
          fill={colors.action}
          stroke={colors.primaryDark}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
