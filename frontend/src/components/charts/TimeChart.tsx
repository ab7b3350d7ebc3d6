import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useFormat } from '@/i18n/format';
import { inter } from '@/platform/fonts';
import { usePalette } from '@/theme/usePalette';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const HEIGHT = 180;
/** With more points than this, their dots run together. */
const MOST_DOTS = 24;

export interface TimePoint {
  /** A calendar date. */
  date: string;
  /** An ISO instant, which keeps two points of one day apart. */
  at?: string;
  value: number;
}

export interface TimeChartProps {
  /** Oldest first. */
  points: readonly TimePoint[];
  /** What the line shows, for a screen reader. */
  label: string;
  formatValue?: (value: number) => string;
  /** The axis leaves room around the values, but never passes these. */
  bounds?: readonly [min: number, max: number];
  /** A dashed level line, such as a target. */
  reference?: { value: number; label?: string };
}

/** Room of a tenth of the values' size either side, so that a wobble does not look like a leap. */
function axisRange(values: number[], [min, max]: readonly [number, number]): { min: number; max: number } {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const room = Math.max(Math.abs(low), Math.abs(high)) / 10 || 1;
  return { min: Math.max(min, low - room), max: Math.min(max, high + room) };
}

/** One line on a true date axis. A tap reads off the nearest point. */
export function TimeChart({
  points,
  label,
  formatValue,
  bounds = [0, Infinity],
  reference,
}: TimeChartProps): ReactElement | null {
  const colors = usePalette();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState(Infinity);
  const selectedIndex = Math.min(tapped, points.length - 1);
  const [first, selected, last] = [points[0], points[selectedIndex], points.at(-1)];
  if (!first || !selected || !last) return null;

  const valueText = formatValue ?? format.number;
  const values = points.map(({ value }) => value);
  const pointText = ({ date, value }: TimePoint): string => `${format.date(date, 'dated')}: ${valueText(value)}`;

  return (
    <View>
      <Row gap={8} role="status" style={styles.reading}>
        <Txt kind="figure">{valueText(selected.value)}</Txt>
        <Txt kind="caption">{format.date(selected.date, 'dated')}</Txt>
      </Row>
      <View testID="time-chart" style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            data={points.map(({ date, at, value }) => ({ time: new Date(at ?? date), value }))}
            xKey="time"
            series={[{ yKey: 'value', label, color: colors.blueText, strokeWidth: 3, strokeLinejoin: 'round' }]}
            width={width}
            height={HEIGHT}
            accessibilityLabel={`${label}. ${pointText(first)}. ${pointText(last)}`}
            yDomain={{ ...axisRange(reference ? [...values, reference.value] : values, bounds), nice: true }}
            formatYLabel={(value) => valueText(value)}
            labelStrategy="hide"
            legend={false}
            showHorizontalGridLines
            showDots={points.length <= MOST_DOTS}
            activeDot={{ visible: true, radius: 6, fill: colors.amber, stroke: colors.card, strokeWidth: 2 }}
            selectedIndex={selectedIndex}
            interaction={{ mode: 'tap', onSelect: ({ index }) => setTapped(index) }}
            referenceLines={
              reference && [
                {
                  y: reference.value,
                  label: reference.label,
                  color: colors.muted,
                  labelColor: colors.muted,
                  strokeDasharray: [5, 5],
                },
              ]
            }
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.border,
              axis: colors.border,
              text: colors.text,
              mutedText: colors.muted,
              typography: { fontFamily: inter('600').fontFamily, axisLabelSize: 11 },
            }}
          />
        )}
      </View>
      {/* The library labels every nth point, which collides where dates bunch up. */}
      <Row spread aria-hidden>
        <Txt kind="caption">{format.date(first.date, 'dated')}</Txt>
        <Txt kind="caption">{format.date(last.date, 'dated')}</Txt>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ reading: { alignItems: 'baseline' }, plot: { height: HEIGHT } });
