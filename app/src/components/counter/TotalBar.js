import { formatRupees } from '@wholesale/rules';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { dotted } from '../Row';
import { plural, Text } from '../Text';
import { Touchable } from '../Touchable';
import { Word, Words } from '../Words';
import { useTotals } from './useTotals';

const BarButton = ({ label, busy, onPress, main }) => (
  <Touchable
    aria-label={label}
    aria-busy={busy}
    onPress={onPress}
    style={[layout.centred, styles.button, main && styles.main]}
  >
    {busy ? (
      <ActivityIndicator color={colors.text} aria-label="Working" />
    ) : (
      <Text kind="strong" style={!main && styles.light}>
        {label}
      </Text>
    )}
  </Touchable>
);

function RunningTotal({ basket, business, party, note, children }) {
  const { count, unreadable, totals } = useTotals(basket, business, party);
  const figure = totals ? formatRupees(totals.total).replace('.00', '') : 'Too large';
  // A total that leaves a line out would be quoted to the customer.
  const total = unreadable > 0 ? `${unreadable} to fix` : figure;
  return <Words value={{ total, count: dotted(plural(count, 'item'), note) }}>{children}</Words>;
}

/** The dark bar: count, total and the next step. `main` and `other` are `{ label, onPress, busy? }`. */
export function TotalBar({ basket, main, other, ...sale }) {
  if (basket.useBasket(({ lines }) => lines.length === 0)) return null;
  return (
    <View style={[layout.readable, styles.margin]}>
      <View style={styles.bar}>
        <RunningTotal basket={basket} {...sale}>
          <View style={styles.figures}>
            <Text kind="caption" style={styles.count}>
              <Word of="count" />
            </Text>
            <Text kind="heading" figures style={styles.light} testID="running-total">
              <Word of="total" />
            </Text>
          </View>
        </RunningTotal>
        {other && <BarButton {...other} />}
        <BarButton {...main} main />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.bar,
  },
  figures: { flex: 1 },
  count: { color: colors.mutedOnBar },
  light: { color: colors.onBar },
  button: {
    minHeight: size.touch,
    minWidth: 72,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    backgroundColor: colors.barButton,
  },
  main: { backgroundColor: colors.card },
});
