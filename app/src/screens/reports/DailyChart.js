import { daysBetween, formatDate, formatRupees, toPaise } from '@wholesale/rules';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, layout } from '../../styles/theme';

const HEIGHT = 120;
const BAR_SHARE = 0.7;
// A single day's bar should not fill the card.
const FEWEST_SLOTS = 7;

export function DailyChart({ from, to, days }) {
  const count = daysBetween(from, to) + 1;
  const slots = Math.max(count, FEWEST_SLOTS);
  const best = days.reduce((a, b) => (toPaise(b.total) > toPaise(a.total) ? b : a));
  const summary = `Best day: ${formatRupees(best.total)} on ${formatDate(best.date)}`;
  return (
    <Card title="Sales by day">
      <View role="img" aria-label={`Bar chart of daily sales. ${summary}`}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${slots} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          {days.map(({ date, total }) => {
            const height = (HEIGHT * toPaise(total)) / (toPaise(best.total) || 1);
            const x = (daysBetween(from, date) * slots) / count + (slots / count - BAR_SHARE) / 2;
            return (
              <Rect
                key={date}
                x={x}
                y={HEIGHT - height}
                width={BAR_SHARE}
                height={height}
                fill={colors.accent}
              />
            );
          })}
          <Rect y={HEIGHT - 1} width={slots} height={1} fill={colors.inputBorder} />
        </Svg>
      </View>
      <View style={layout.row}>
        <Text kind="caption" style={layout.grow}>
          {formatDate(from)}
        </Text>
        <Text kind="caption">{formatDate(to)}</Text>
      </View>
      <Text figures>{summary}</Text>
    </Card>
  );
}
