import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import type { TeamSnapshot } from '../../domain/match/match';
import { CHART_HEIGHT, CHART_WIDTH, type LeadChart } from '../../fileFormats/leadChart';
import { getChartColor } from '../../theme/sideColors';
import { colors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

const SIDE_ICONS = ['menu-up', 'menu-down'] as const;

export function LeadChartCard({
  chart,
  teams,
}: {
  chart: LeadChart;
  teams: readonly TeamSnapshot[];
}): ReactElement {
  const { translate } = useTranslator();
  return (
    <Card testID="lead-chart">
      <View style={[sharedStyles.wrappingRow, styles.spread]}>
        <AppText role="heading" variant="title">
          {translate('report.lead.title')}
        </AppText>
        <AppText variant="caption">{chart.caption}</AppText>
      </View>
      <View aria-hidden style={[LEFT_TO_RIGHT, styles.plot]}>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          {teams.map((team, sideIndex) => (
            <Path key={sideIndex} d={chart.sidePaths[sideIndex]} fill={getChartColor(team.colorPrimary)} />
          ))}
          <Path
            d={chart.gridPath}
            fill="none"
            stroke={colors.fieldBorder}
            strokeWidth={0.5}
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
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
            <Icon
              name={SIDE_ICONS[sideIndex] ?? 'menu-up'}
              size={24}
              color={getChartColor(team.colorPrimary)}
            />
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
  labels: { flexDirection: 'row' },
  legend: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
