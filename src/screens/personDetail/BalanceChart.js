import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import AppText from '../../components/AppText';
import { TONES } from '../../components/tones';
import { useColors } from '../../components/useColors';
import { useCompactLayout } from '../../components/useCompactLayout';
import { DIRECTIONS } from '../../domain/entries';
import { getNetDirection } from '../../domain/personSummary';
import { getBalanceRange, layOutStepChart } from '../../domain/stepChart';
import { useFormatters } from '../../hooks/useFormatters';
import { TONES_BY_NET_DIRECTION, usePersonText } from '../shared/usePersonText';

const CHART_HEIGHT = 72;
// The marker of today's balance is centred on the edge of the plot, so the plot is inset by its radius.
const MARKER_RADIUS = 4;
// A longer amount does not fit between the two dates on a narrow phone, so it moves below them.
const MAX_INLINE_PEAK_LENGTH = 13;

function StepPlot({ history, width }) {
  const colors = useColors();
  const { today } = useFormatters();
  const plotSize = { width: width - MARKER_RADIUS, height: CHART_HEIGHT - 2 * MARKER_RADIUS };
  const layout = layOutStepChart(history, { today, ...plotSize });
  const todayTone = TONES_BY_NET_DIRECTION[getNetDirection(history.points.at(-1).balanceMinor)];
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <G transform={`translate(0 ${MARKER_RADIUS})`}>
        <Line
          x1={0}
          x2={plotSize.width}
          y1={layout.zeroY}
          y2={layout.zeroY}
          stroke={colors['foreground-muted']}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
        {DIRECTIONS.map((direction) => (
          <G key={direction}>
            <Path d={layout[direction].areaPath} fill={colors[direction]} fillOpacity={0.14} />
            <Path
              d={layout[direction].linePath}
              fill="none"
              stroke={colors[direction]}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </G>
        ))}
        <Circle cx={plotSize.width} cy={layout.todayY} r={MARKER_RADIUS} fill={colors[TONES[todayTone].color]} />
      </G>
    </Svg>
  );
}

/** Draws one of the `histories` of `getPersonDetail`. Screen readers get its start, extremes and current balance. */
export default function BalanceChart({ history }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { getBalanceText } = usePersonText();
  const isCompact = useCompactLayout();
  const [width, setWidth] = useState(0);
  const { currency, points } = history;
  const { highestMinor, lowestMinor } = getBalanceRange(history);
  const startDate = formatDate(points[0].date);

  const description = [
    t('personDetail.chart.label', { currency, date: startDate }),
    highestMinor > 0 && t('personDetail.chart.highestLent', { amount: formatAmount(highestMinor, currency) }),
    lowestMinor < 0 && t('personDetail.chart.highestBorrowed', { amount: formatAmount(-lowestMinor, currency) }),
    t('personDetail.chart.today', { balance: getBalanceText({ currency, netMinor: points.at(-1).balanceMinor }) }),
  ];
  const captionProps = { variant: 'caption', color: 'foreground-muted', maxFontSizeMultiplier: 1.3 };
  const peakAmount = formatAmount(Math.max(highestMinor, -lowestMinor), currency);
  const isPeakInline = !isCompact && peakAmount.length <= MAX_INLINE_PEAK_LENGTH;
  const peakCaption = (
    <AppText {...captionProps} className="shrink text-center">
      {t('personDetail.chart.peak', { amount: peakAmount })}
    </AppText>
  );
  return (
    <View accessible role="img" aria-label={description.filter(Boolean).join(' ')} className="gap-1">
      <View
        testID="balance-plot"
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <StepPlot history={history} width={width} />}
      </View>
      <View className="flex-row justify-between gap-2">
        <AppText {...captionProps}>{startDate}</AppText>
        {isPeakInline && peakCaption}
        <AppText {...captionProps}>{t('common.today')}</AppText>
      </View>
      {!isPeakInline && peakCaption}
    </View>
  );
}
