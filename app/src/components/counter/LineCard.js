import { formatPaise, formatRupees, taxableValuePaise } from '@wholesale/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { readLine } from '../../stores/basketLines';
import { layout, space, tones } from '../../styles/theme';
import { IconButton } from '../Button';
import { Labelled, Problem } from '../form/Labelled';
import { dotted } from '../Row';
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
  const { value, problem, field } = readLine(line);
  const bound = (key) => ({
    value: line[key],
    invalid: field === key,
    onChangeText: (text) => basket.changeLine(productId, { [key]: text }),
  });
  const smallField = (key, label, props) => (
    <View style={styles.smallField}>
      <Labelled label={label}>
        <LineInput aria-label={`${label} of ${name}`} {...bound(key)} {...props} />
      </Labelled>
    </View>
  );
  return (
    <View style={[layout.card, styles.card]}>
      <View style={layout.rowTop}>
        <View style={layout.grow}>
          <Text kind="strong">{name}</Text>
          <Text kind="caption" figures>
            {dotted(
              `${formatRupees(value?.unitPrice ?? unitPrice)} per ${unit}`,
              showsRate && `GST ${gstRate}% extra`,
            )}
          </Text>
        </View>
        <Text kind="strong" figures>
          {value ? formatPaise(taxableValuePaise(value)) : '–'}
        </Text>
      </View>
      <View style={styles.controls}>
        <QuantityStepper
          line={line}
          onStep={(by) => basket.step(productId, by)}
          {...bound('qty')}
        />
        {editsDiscount && smallField('discountPct', 'Discount %', { placeholder: '0' })}
        {editsPrice && smallField('unitPrice', 'Price ₹')}
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          color={tones.bad.text}
          onPress={() => basket.remove(productId)}
          style={styles.remove}
        />
      </View>
      {(problem ?? warning) && <Problem>{problem ?? warning}</Problem>}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  smallField: { flexGrow: 1, flexBasis: 76, maxWidth: 140 },
  remove: { marginLeft: 'auto' },
});
