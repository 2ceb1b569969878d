import { UNITS } from '@wholesale/rules';
import { useFormContext } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Pair, PickerField, TextField, ToggleField } from '../../components/form/fields';
import { useScanner } from '../../components/scanner/useScanner';
import { Text } from '../../components/Text';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

export function ProductFields({ isNew, gstRates, categories }) {
  const { setValue } = useFormContext();
  const scanner = useScanner((code) => void setValue('barcode', code, { shouldDirty: true }));
  return (
    <>
      <Card>
        <TextField name="name" label="Product name" keys="words" />
        <Pair>
          <PickerField
            name="categoryId"
            label="Category"
            prompt="General"
            options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <PickerField name="unit" label="Unit" options={UNIT_OPTIONS} />
        </Pair>
      </Card>
      <Card title="Price and tax">
        <Pair>
          <TextField
            name="wholesalePrice"
            label="Wholesale price ₹"
            keys="decimal"
            hint="Before GST"
          />
          <TextField name="mrp" label="MRP ₹" optional keys="decimal" />
        </Pair>
        <Pair>
          <PickerField
            name="gstRate"
            label="GST rate"
            options={gstRates.map((rate) => ({ value: String(rate), label: `${rate}%` }))}
          />
          <TextField name="hsn" label="HSN code" keys="digits" hint="4 to 8 digits" />
        </Pair>
      </Card>
      <Card title="Stock">
        {isNew ? (
          <Pair>
            <TextField name="openingStock" label="Opening stock" keys="decimal" placeholder="0" />
            <TextField name="openingCost" label="Cost ₹" optional keys="decimal" hint="Per unit" />
          </Pair>
        ) : (
          <Text kind="caption">To change the stock itself, record a stock movement.</Text>
        )}
        <Pair>
          <TextField
            name="reorderLevel"
            label="Reorder level"
            keys="digits"
            hint="Low from here down"
          />
          <TextField name="minOrderQty" label="Minimum order" keys="digits" />
        </Pair>
        <ToggleField
          name="active"
          label="Active"
          hint="Untick to archive it: it leaves New bill and the retailers' catalogue."
        />
      </Card>
      <Card title="Codes">
        <TextField name="sku" label="SKU" optional keys="code" />
        <TextField name="barcode" label="Barcode" optional keys="code" beside={scanner.button} />
        {scanner.panel}
      </Card>
    </>
  );
}
