import { formatMonth, formatShortMonth } from '@vtc/core/calendar/format-dates';
import { formatMoney } from '@vtc/core/money/format-money';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { navigate } from '../../navigation/navigate';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { MonthTotal } from './read-dashboard';
import { shortMoney } from './short-money';

const BARS_HEIGHT = 110;
const BAR_SHARE = 0.6;
const LARGEST_TEXT_SCALE = 1.2;

function Bars({ months, width }: { months: MonthTotal[]; width: number }): ReactNode {
  const colors = useColors();
  const column = width / months.length;
  const gap = column * (1 - BAR_SHARE);
  const bars = months.map(({ collected }, position) => ({
    value: Math.max(collected, 0),
    frontColor: position === months.length - 1 ? colors.accent : colors.outline,
  }));
  return (
    <View style={{ marginLeft: gap / 2 }}>
      <BarChart
        data={bars}
        maxValue={Math.max(...bars.map(({ value }) => value), 1)}
        width={width - gap}
        height={BARS_HEIGHT}
        barWidth={column - gap}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={radius.badge}
        barBorderTopRightRadius={radius.badge}
        xAxisColor={colors.rule}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        hideYAxisText
        hideRules
        disableScroll
        disablePress
      />
    </View>
  );
}

/** The bars are a picture. Over each lies a button that says its month and amount in words. */
export function RevenueChart({ months }: { months: MonthTotal[] }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      role="group"
      aria-label="Encaissements des six derniers mois"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
        {width > 0 && <Bars months={months} width={width} />}
      </View>
      {months.map(({ month, collected }) => (
        <Touchable
          key={month}
          aria-label={`${formatMonth(month)}\u00a0: ${formatMoney(collected)}`}
          style={styles.column}
          onPress={() => navigate('Payments', { month })}
        >
          <Text variant="small" color="muted" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
            {formatShortMonth(month)}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
            {shortMoney(collected)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  bars: { overflow: 'hidden', pointerEvents: 'none' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: BARS_HEIGHT + space.sm },
});
