import { formatPaise, formatRupees } from '@wholesale/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { readLine } from '../../stores/basketLines';
import { layout, space, tones } from '../../styles/theme';
import { IconButton } from '../Button';
import { Problem } from '../form/Labelled';
import { Text } from '../Text';
import { LineInput, QuantityStepper } from './QuantityStepper';

export const LineCard = memo(function LineCard({
  basket,
  line,
  showsRate,
  editsDiscount,
  editsPrice,
  warning,
}) {
  const { productId, name, unit, unitPrice, gstRate } = line;
  const { value, base, problem, field } = readLine(line);
  const bound = (key) => ({
    value: line[key],
    invalid: field === key,
    onChangeText: (text) => basket.changeLine(productId, { [key]: text }),
  });
  const smallField = (key, label, style, placeholder) => (
    <View style={style}>
      <Text kind="caption">{label}</Text>
      <LineInput
        key={productId}
        aria-label={`${label} of ${name}`}
        placeholder={placeholder}
        {...bound(key)}
      />
    </View>
  );
  const price = `${formatRupees(value?.unitPrice ?? unitPrice)}/${unit}`;
  return (
    <View style={[layout.card, styles.card]}>
      <View style={layout.rowTop}>
        <View style={layout.grow}>
          <Text kind="strong">{name}</Text>
          <View style={layout.apart}>
            <Text kind="caption" figures>
              {showsRate ? `${price} + ${gstRate}% GST` : price}
            </Text>
            <Text kind="strong" figures>
              {base ? formatPaise(base.taxablePaise) : '–'}
            </Text>
          </View>
        </View>
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          color={tones.bad.text}
          onPress={() => basket.remove(productId)}
          style={styles.remove}
        />
      </View>
      <View style={styles.controls}>
        <QuantityStepper
          line={line}
          onStep={(by) => basket.step(productId, by)}
          {...bound('qty')}
        />
        {editsDiscount && smallField('discountPct', 'Disc. %', styles.discount, '0')}
        {editsPrice && smallField('unitPrice', 'Price ₹', styles.price)}
      </View>
      {(problem ?? warning) && <Problem>{problem ?? warning}</Problem>}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 6 },
  discount: { flexGrow: 1, minWidth: 52, maxWidth: 100 },
  price: { flexGrow: 2, minWidth: 72, maxWidth: 180 },
  remove: { margin: -space.sm - 2 },
});
