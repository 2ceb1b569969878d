import { formatMoment, formatQty, formatRupees } from '@wholesale/rules';
import { AVAILABILITY } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Figure, Figures } from '../../components/Card';
import { FromBooks } from '../../components/FromBooks';
import { PagedList } from '../../components/List';
import { Notice } from '../../components/Notice';
import { ReverseButton } from '../../components/ReverseButton';
import { dotted, Row } from '../../components/Row';
import { ButtonRow, Footer, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Heading } from '../../components/Text';
import { reversePurchase, useStockHistory } from '../../hooks/products';
import { useMember } from '../../hooks/useMember';

const MOVEMENT_NAMES = {
  purchase: 'Purchase',
  adjust: 'Adjustment',
  damage: 'Damage',
  sale: 'Sale',
  cancel_sale: 'Sale cancelled',
};

function Movement({ movement, unit, supplier }) {
  const { id, type, qty, at, invoiceNumber, costPrice, reversed } = movement;
  const outward = qty.startsWith('-');
  const isPurchase = type === 'purchase';
  return (
    <Row
      title={isPurchase && outward ? 'Purchase reversed' : MOVEMENT_NAMES[type]}
      details={[
        dotted(invoiceNumber, supplier?.name, costPrice && `cost ${formatRupees(costPrice)}`),
        formatMoment(at),
      ]}
      value={`${outward ? '' : '+'}${formatQty(qty, unit)}`}
      valueTone={outward ? undefined : 'good'}
    >
      {isPurchase && !outward && !reversed && (
        <ReverseButton what="purchase" reverse={() => reversePurchase(id)} />
      )}
    </Row>
  );
}

function Details({ product }) {
  const {
    name,
    unit,
    stock,
    availability,
    wholesalePrice,
    mrp,
    gstRate,
    hsn,
    sku,
    barcode,
    active,
  } = product;
  const facts = {
    'Price before GST': formatRupees(wholesalePrice),
    MRP: mrp && formatRupees(mrp),
    GST: `${gstRate}%`,
    HSN: hsn,
    SKU: sku,
    Barcode: barcode,
  };
  return (
    <>
      {!active && (
        <Notice tone="warn" message="Archived. It is hidden from New bill and from retailers." />
      )}
      <Card title={name}>
        <Figure
          strong
          label="Stock"
          value={formatQty(stock, unit)}
          tone={AVAILABILITY[availability].tone}
        />
        <Figures>
          {Object.entries(facts).map(
            ([label, value]) => value && <Figure key={label} label={label} value={value} />,
          )}
        </Figures>
      </Card>
      <Heading>Stock history</Heading>
    </>
  );
}

export function ProductScreen({ navigation, route }) {
  const { id } = route.params;
  const history = useStockHistory(id);
  const edits = useMember().can('manageCatalogue');
  return (
    <Screen title="Product">
      <FromBooks index="productsById" id={id}>
        {(product, books) => (
          <>
            <PagedList
              list={history}
              header={<Details product={product} />}
              renderItem={(movement) => (
                <Movement
                  movement={movement}
                  unit={product.unit}
                  supplier={books.partiesById.get(movement.supplierId)}
                />
              )}
              empty={<Empty icon="swap-vertical-outline" title="No stock has moved yet" />}
            />
            <Footer>
              <ButtonRow>
                <Button
                  grow
                  label="Stock movement"
                  onPress={() => navigation.navigate('StockMovement', { id })}
                />
                {edits && (
                  <Button
                    grow
                    kind="secondary"
                    label="Edit product"
                    onPress={() => navigation.navigate('ProductEdit', { id })}
                  />
                )}
              </ButtonRow>
            </Footer>
          </>
        )}
      </FromBooks>
    </Screen>
  );
}
