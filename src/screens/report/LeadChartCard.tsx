import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { getItem } from '../../domain/core/arrays';
import type { TeamSnapshot } from '../../domain/match/match';
import type { LeadChart } from '../../fileFormats/leadChart';
import { getChartColor } from '../../theme/sideColors';
import { colors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

const SIDE_ICONS = ['menu-up', 'menu-down'] as const;
const CHART_HEIGHT = 100;

const toPercent = (fraction: number) => `${fraction * 100}%` as const;

export function LeadChartCard({
  chart,
  teams,
}: {
  chart: LeadChart;
  teams: readonly TeamSnapshot[];
}): ReactElement {
  const { translate } = useTranslator();
  const sideColors = teams.map((team) => getChartColor(team.colorPrimary));
  return (
    <Card testID="lead-chart">
      <View style={[sharedStyles.wrappingRow, styles.spread]}>
        <AppText role="heading" variant="title">
          {translate('report.lead.title')}
        </AppText>
        <AppText variant="caption">{chart.caption}</AppText>
      </View>
      <View aria-hidden style={[LEFT_TO_RIGHT, styles.plot]}>
        <View style={styles.bars}>
          {chart.bars.map(({ sideIndex, x, y, width, height }) => (
            <View
              key={x}
              style={[
                styles.bar,
                {
                  left: toPercent(x),
                  top: toPercent(y),
                  right: toPercent(1 - x - width),
                  height: toPercent(height),
                  backgroundColor: getItem(sideColors, sideIndex),
                },
              ]}
            />
          ))}
          {chart.dividerPositions.map((x) => (
            <View key={x} style={[styles.gridLine, styles.divider, { left: toPercent(x) }]} />
          ))}
          <View style={[styles.gridLine, styles.axis]} />
        </View>
        <View style={[styles.labels, styles.spread]}>
          {chart.periodLabels.map((label, index) => (
            <AppText
              key={index}
              variant="caption"
              isCentered
              style={chart.isEveryPeriodLabelled && sharedStyles.fill}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <View style={[sharedStyles.row, sharedStyles.centered, LEFT_TO_RIGHT]}>
        {teams.map((team, sideIndex) => (
          <View key={sideIndex} style={styles.legend}>
            <Icon name={SIDE_ICONS[sideIndex] ?? 'menu-up'} size={24} color={sideColors[sideIndex]} />
            <AppText variant="caption" numberOfLines={1} style={sharedStyles.shrink}>
              {team.name}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', rowGap: 0 },
  plot: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT },
  // The overlap closes the gaps that rounding leaves between bars.
  bar: { position: 'absolute', marginRight: -0.5 },
  gridLine: { position: 'absolute', backgroundColor: colors.fieldBorder },
  axis: { top: CHART_HEIGHT / 2, width: '100%', height: StyleSheet.hairlineWidth },
  divider: { width: StyleSheet.hairlineWidth, height: CHART_HEIGHT },
  labels: { flexDirection: 'row' },
  legend: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
