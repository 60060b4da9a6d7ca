import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';
import { AppText, Column, Row } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { reportStrings } from '@/i18n/reports';
import { formatDayCount, listBucketLabels } from '@/lib/reports/reportText';
import { formatDate } from '@/lib/time';
import type { Reports } from '@/types/reports';

const strings = reportStrings.speed;

const CHART_HEIGHT = 116;
/** Below this column width, the labels and gaps shrink so that all 14 possible bars fit a 320 dp screen. */
const COMPACT_COLUMN_WIDTH = 32;
const MIN_HEIGHT_FOR_INNER_LABEL = 22;
const DASH_LENGTH = 4;
/** The alpha channel of the bars before the highlighted one. */
const TRANSLUCENT_ALPHA = '66';

interface ValueLabelProps {
  dayCount: number | null;
  isOnFill: boolean;
  isCompact: boolean;
}

function ValueLabel({ dayCount, isOnFill, isCompact }: ValueLabelProps) {
  return (
    <View style={styles.valueLabel}>
      <AppText
        variant="micro"
        tone={isOnFill ? 'onFill' : 'primary'}
        maxFontSizeMultiplier={1}
        style={isCompact && styles.compactLabel}
      >
        {formatDayCount(dayCount)}
      </AppText>
    </View>
  );
}

function describeBuckets({ buckets }: Reports['speed']): string {
  return buckets
    .map(({ startDate, averageDays }) =>
      strings.formatChartEntry(
        formatDate(startDate, 'd MMMM'),
        averageDays === null ? null : formatDayCount(averageDays),
      ),
    )
    .join('. ');
}

interface CompletionChartProps {
  report: Reports['speed'];
  /** The last complete bucket is drawn solid, and a partial one after it is outlined. */
  completeBucketCount: number;
}

export function CompletionChart({ report, completeBucketCount }: CompletionChartProps) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const { buckets, bucketUnit, targetDays } = report;
  const maxValue = Math.max(targetDays, ...buckets.map((bucket) => bucket.averageDays ?? 0));
  const columnWidth = width / buckets.length;
  const isCompact = columnWidth < COMPACT_COLUMN_WIDTH;
  const spacing = isCompact ? 2 : 6;
  const labels = listBucketLabels(report);
  const highlightedIndex = completeBucketCount - 1;

  function hasInnerLabel(index: number): boolean {
    return ((buckets[index]?.averageDays ?? 0) / maxValue) * CHART_HEIGHT >= MIN_HEIGHT_FOR_INNER_LABEL;
  }

  function getBarStyle(index: number): barDataItem {
    if (index > highlightedIndex)
      return {
        frontColor: theme.background,
        barBorderColor: theme.tones.action.text,
        barBorderWidth: buckets[index]?.averageDays ? 1 : 0,
      };
    return { frontColor: index === highlightedIndex ? theme.actionFill : theme.actionFill + TRANSLUCENT_ALPHA };
  }

  function renderValueLabel(index: number) {
    const isOnFill = index === highlightedIndex && hasInnerLabel(index);
    return <ValueLabel dayCount={buckets[index]?.averageDays ?? null} isOnFill={isOnFill} isCompact={isCompact} />;
  }

  const bars = buckets.map(({ averageDays }, index): barDataItem => ({
    value: averageDays ?? 0,
    labelComponent: () => (
      <AppText
        variant="micro"
        tone="secondary"
        maxFontSizeMultiplier={1}
        isCentred
        style={[styles.axisLabel, isCompact && styles.compactLabel]}
      >
        {labels[index]}
      </AppText>
    ),
    ...getBarStyle(index),
    topLabelComponent: hasInnerLabel(index) ? undefined : () => renderValueLabel(index),
  }));

  return (
    <Column gap="none">
      <Row isWrapping justify="space-between">
        <AppText variant="caption" tone="secondary">
          {strings.formatChartCaption(bucketUnit)}
        </AppText>
        <Row gap="xs">
          <Svg width={DASH_LENGTH * 5} height={2} aria-hidden>
            <Line x2="100%" y1={1} y2={1} stroke={theme.text} strokeDasharray={[DASH_LENGTH, DASH_LENGTH]} />
          </Svg>
          <AppText variant="captionStrong">{strings.formatTarget(targetDays)}</AppText>
        </Row>
      </Row>
      <View
        accessible
        role="img"
        aria-label={describeBuckets(report)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            barInnerComponent={(_bar, index = 0) => hasInnerLabel(index) && renderValueLabel(index)}
            width={width}
            height={CHART_HEIGHT}
            maxValue={maxValue}
            barWidth={columnWidth - spacing}
            barBorderRadius={6}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            disablePress
            disableScroll
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisTextNumberOfLines={2}
            showReferenceLine1
            referenceLine1Position={targetDays}
            referenceLine1Config={{ width, color: theme.text, dashWidth: DASH_LENGTH, dashGap: DASH_LENGTH }}
          />
        )}
      </View>
      {(buckets[completeBucketCount]?.vehicleCount ?? 0) > 0 && (
        <AppText variant="caption" tone="secondary" style={styles.partialNote}>
          {strings.formatPartialBucket(bucketUnit)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT + 46, overflow: 'hidden' },
  partialNote: { textAlign: 'right' },
  axisLabel: { fontWeight: '400' },
  compactLabel: { fontSize: 10 },
  valueLabel: { flex: 1, marginHorizontal: -4, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 4 },
});
