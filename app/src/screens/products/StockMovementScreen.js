import { formatQty, fromMilli, stockMovementSchema, toMilli } from '@wholesale/rules';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card, Figure } from '../../components/Card';
import { PickerField, TextField, TilesField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { FromBooks } from '../../components/FromBooks';
import { Screen } from '../../components/Screen';
import { recordMovement } from '../../hooks/products';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMember } from '../../hooks/useMember';
import { confirm } from '../../stores/feedback';

// A number pad may have no minus key, so taking stock out is a choice of its own.
const CHANGES = [
  { value: 'purchase', label: 'Purchase', icon: 'download-outline', permission: 'managePurchases' },
  { value: 'add', label: 'Adjust +', icon: 'add-circle-outline' },
  { value: 'subtract', label: 'Adjust −', icon: 'remove-circle-outline' },
  { value: 'damage', label: 'Damage', icon: 'warning-outline' },
];

const schema = z.preprocess(({ change, productId, qty, ...purchase }) => {
  if (change === 'purchase') return { type: change, productId, qty, ...purchase };
  const unsigned = qty.trim().replace(/^[-+]/, '');
  const signed = change === 'subtract' && unsigned ? `-${unsigned}` : qty;
  return { type: change === 'damage' ? change : 'adjust', productId, qty: signed };
}, stockMovementSchema);

function PurchaseFields({ navigation, suppliers }) {
  if (useWatch({ name: 'change' }) !== 'purchase') return null;
  return (
    <>
      <TextField
        name="costPrice"
        label="Cost price ₹"
        keys="decimal"
        hint="Per unit, before GST."
      />
      <PickerField
        name="supplierId"
        label="Supplier"
        options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Button
        kind="quiet"
        icon="add"
        label="New supplier"
        onPress={() => navigation.navigate('PartyEdit', { kind: 'supplier' })}
      />
    </>
  );
}

function MovementForm({ navigation, product, parties }) {
  const { can } = useMember();
  const { name, unit, stock } = product;
  const options = CHANGES.filter(({ permission = 'adjustStock' }) => can(permission));
  const saving = useEntryForm({
    schema,
    defaultValues: {
      productId: product.id,
      change: options[0].value,
      qty: '',
      costPrice: '',
      supplierId: '',
    },
    subject: product.id,
    send: recordMovement,
    confirmFirst(fields) {
      const milli = toMilli(fields.qty) * (fields.type === 'damage' ? -1 : 1);
      const left = toMilli(stock) + milli;
      const message = `${name} would stand at ${formatQty(fromMilli(left), unit)}.`;
      const warns = milli < 0 && left < 0 && can('approveBill');
      return !warns || confirm({ title: 'Take stock below 0?', message, label: 'Save anyway' });
    },
  });
  return (
    <Form saving={saving}>
      <Card title={name}>
        <Figure label="In stock now" value={formatQty(stock, unit)} />
      </Card>
      <Card>
        <TilesField name="change" label="Type" options={options} />
        <TextField name="qty" label={`Quantity (${unit})`} keys="decimal" />
        <PurchaseFields
          navigation={navigation}
          suppliers={parties.filter(({ kind }) => kind === 'supplier')}
        />
      </Card>
    </Form>
  );
}

export const StockMovementScreen = ({ navigation, route }) => (
  <Screen title="Stock movement">
    <FromBooks index="productsById" id={route.params.id}>
      {(product, { parties }) => (
        <MovementForm navigation={navigation} product={product} parties={parties} />
      )}
    </FromBooks>
  </Screen>
);
