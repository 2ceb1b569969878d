import { newProductSchema, productChangesSchema } from '@wholesale/rules';
import { Button } from '../../components/Button';
import { Form } from '../../components/form/Form';
import { FromBooks } from '../../components/FromBooks';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useBusiness } from '../../hooks/business';
import { useCategories } from '../../hooks/categories';
import { closeScreen } from '../../hooks/closeScreen';
import { changeProduct, createProduct, deleteProduct } from '../../hooks/products';
import { showRefusal, useAction } from '../../hooks/useAction';
import { asFormValues, useSavingForm } from '../../hooks/useSavingForm';
import { confirm } from '../../stores/feedback';
import { ProductFields } from './ProductFields';

const FIELDS = [
  'name',
  'categoryId',
  'unit',
  'wholesalePrice',
  'mrp',
  'gstRate',
  'hsn',
  'reorderLevel',
  'minOrderQty',
  'active',
  'sku',
  'barcode',
];
const NEW_PRODUCT = { unit: 'pcs', minOrderQty: 1, reorderLevel: 0, active: true };

function DeleteButton({ navigation, product: { id, name, active } }) {
  const archive = useAction(async () => {
    await changeProduct(id, { active: false });
    closeScreen(navigation);
  });
  async function onRefusal(refusal) {
    if (refusal.code !== 'product_in_use' || !active) return showRefusal(refusal);
    if (
      await confirm({
        title: 'This cannot be deleted',
        message: refusal.message,
        label: 'Archive it',
      })
    )
      archive.run();
  }
  const remove = useAction(
    async () => {
      if (
        !(await confirm({
          title: `Delete ${name}?`,
          message: 'This cannot be undone.',
          label: 'Delete',
          danger: true,
        }))
      )
        return;
      await deleteProduct(id);
      navigation.popTo('Products');
    },
    { onRefusal },
  );
  return (
    <Button
      kind="quiet"
      danger
      icon="trash-outline"
      label="Delete product"
      busy={remove.busy}
      onPress={remove.run}
    />
  );
}

function ProductForm({ navigation, product, gstRates, categories }) {
  const categoryId = categories.find(({ name }) => name === 'General')?.id;
  const saving = useSavingForm({
    schema: product ? productChangesSchema : newProductSchema,
    defaultValues: product
      ? asFormValues(product, FIELDS)
      : asFormValues({ ...NEW_PRODUCT, categoryId }, [...FIELDS, 'openingStock', 'openingCost']),
    async save(fields, { id, changes }) {
      await (product ? changeProduct(product.id, changes) : createProduct({ ...fields, id }));
      closeScreen(navigation);
    },
  });
  return (
    <Form saving={saving} submitLabel="Save product">
      <ProductFields isNew={!product} gstRates={gstRates} categories={categories} />
      {product && <DeleteButton navigation={navigation} product={product} />}
    </Form>
  );
}

export function ProductEditScreen({ navigation, route }) {
  const { id } = route.params ?? {};
  const business = useBusiness();
  const categories = useCategories();
  const form = (product) => (
    <ProductForm
      navigation={navigation}
      product={product}
      gstRates={business.data.gstRates}
      categories={categories.data}
    />
  );
  return (
    <Screen title={id ? 'Edit product' : 'New product'}>
      <Loaded queries={[business, categories]}>
        {() => (
          <FromBooks index="productsById" id={id}>
            {form}
          </FromBooks>
        )}
      </Loaded>
    </Screen>
  );
}
