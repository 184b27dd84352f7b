import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { duration, size, space, stroke } from '@/tokens/measures';
import { themedStyles, useTheme } from '@/tokens/theme';
import { typeScale } from '@/tokens/type-scale';

const INSET = { left: space.xxl, right: space.sm, top: space.sm, bottom: space.xl };
const GRID_STEP = 10;
const DASH = [space.xs, space.xs];

interface LineChartProps {
  /** The chart in words, for screen readers. */
  label: string;
  /** From 0 to 100, one a slot from the left. Slots past the last value stay empty. */
  values: number[];
  slots: number;
  /** Where the line starts from, drawn dashed across the chart. */
  baseline: number;
  /** Slots with a vertical mark. */
  marks?: number[];
  ticks: { slot: number; label: string }[];
  selected: number;
  onSelect(slot: number): void;
}

/** The whole tens just outside the values. */
function rangeOf(values: number[]): [number, number] {
  const low = Math.max(0, GRID_STEP * Math.ceil(Math.min(...values) / GRID_STEP - 1));
  const high = Math.min(100, GRID_STEP * Math.floor(Math.max(...values) / GRID_STEP + 1));
  return [low, high];
}

export function LineChart({
  label,
  values,
  slots,
  baseline,
  marks = [],
  ticks,
  selected,
  onSelect,
}: LineChartProps): ReactElement {
  const styles = useStyles();
  const { tones, hairline, muted, outline, card } = useTheme();
  const [width, setWidth] = useState(0);
  const [low, high] = rangeOf([baseline, ...values]);
  const right = width - INSET.right;
  const bottom = size.chart - INSET.bottom;
  const slotWidth = (right - INSET.left) / slots;
  // The line leaves the baseline at the left edge, and each value stands at its slot's end.
  const x = (slot: number): number => INSET.left + (slot + 1) * slotWidth;
  const y = (value: number): number =>
    bottom - ((value - low) / (high - low)) * (bottom - INSET.top);
  const line = `M${INSET.left},${y(baseline)}${values.map((value, slot) => `L${x(slot)},${y(value)}`).join('')}`;

  const select = ({ x: touchX }: { x: number }): void =>
    onSelect(
      Math.min(values.length - 1, Math.max(0, Math.round((touchX - INSET.left) / slotWidth) - 1)),
    );
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-space.xs, space.xs]).onUpdate(select),
    Gesture.Tap().runOnJS(true).onEnd(select),
  );
  const cursorX = width > 0 ? x(selected) : INSET.left;
  const cursor = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(cursorX, { duration: duration.follow }) }],
  }));
  const axisText = {
    fill: muted,
    fontSize: typeScale.caption.fontSize,
    fontFamily: typeScale.caption.fontFamily,
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        testID="chart"
        style={styles.frame}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.cursor, cursor]} />
        {width > 0 && (
          <Svg width={width} height={size.chart}>
            {[low, (low + high) / 2, high].map((value) => (
              <G key={value}>
                <Line x1={INSET.left} x2={right} y1={y(value)} y2={y(value)} stroke={hairline} />
                <SvgText
                  {...axisText}
                  x={INSET.left - space.sm}
                  y={y(value) + space.xs}
                  textAnchor="end"
                >
                  {String(value)}
                </SvgText>
              </G>
            ))}
            {ticks.map(({ slot, label: text }) => (
              <SvgText
                key={slot}
                {...axisText}
                x={slot === 0 ? INSET.left : x(slot)}
                y={size.chart - space.xs}
                textAnchor={slot === 0 ? 'start' : slot === slots - 1 ? 'end' : 'middle'}
              >
                {text}
              </SvgText>
            ))}
            <Path
              d={`${line}V${bottom}H${INSET.left}Z`}
              fill={tones.accent.strong}
              fillOpacity={0.1}
            />
            <Line
              x1={INSET.left}
              x2={right}
              y1={y(baseline)}
              y2={y(baseline)}
              stroke={outline}
              strokeDasharray={DASH}
            />
            {marks.map((slot) => (
              <Line
                key={slot}
                x1={x(slot)}
                x2={x(slot)}
                y1={INSET.top}
                y2={bottom}
                stroke={tones.violet.strong}
                strokeDasharray={DASH}
              />
            ))}
            <Path
              d={line}
              fill="none"
              stroke={tones.accent.strong}
              strokeWidth={stroke.bold}
              strokeLinejoin="round"
            />
            <Circle
              cx={x(selected)}
              cy={y(values[selected] ?? baseline)}
              r={size.dot / 2}
              fill={tones.accent.strong}
              stroke={card}
              strokeWidth={stroke.bold}
            />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { height: size.chart },
  cursor: {
    position: 'absolute',
    top: INSET.top,
    bottom: INSET.bottom,
    width: stroke.hairline,
    backgroundColor: theme.hairline,
  },
}));
