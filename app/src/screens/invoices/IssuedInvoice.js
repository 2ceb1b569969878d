import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { InvoiceDocument } from '../../components/InvoiceDocument';
import { ButtonRow } from '../../components/Screen';
import { useMember } from '../../hooks/useMember';
import { startBillAgain } from '../../stores/bill';
import { toast } from '../../stores/feedback';
import { DocumentFooter, usePrinting } from './DocumentFooter';
import { useCounterWith } from './useCounterWith';

export function BillAgainButton({ invoice }) {
  const openCounter = useCounterWith();
  function fill(productsById) {
    const gone = startBillAgain(invoice, productsById);
    if (gone.length > 0) toast(`Left out, as no longer sold: ${gone.join(', ')}.`);
  }
  return (
    <Button
      grow
      kind="secondary"
      icon="repeat"
      label="Bill again"
      disabled={!openCounter}
      onPress={() => openCounter(fill)}
    />
  );
}

function SellerActions({ invoice }) {
  const navigation = useNavigation();
  const printAll = usePrinting(invoice, { allCopies: true });
  const { id, status, orderId } = invoice;
  const cancels = useMember().can('cancelInvoice') && status === 'active';
  return (
    <ButtonRow>
      <Button
        grow
        kind="secondary"
        icon="copy-outline"
        label="Print 3 copies"
        busy={printAll.busy}
        onPress={printAll.run}
      />
      <BillAgainButton invoice={invoice} />
      {orderId && (
        <Button
          grow
          kind="secondary"
          icon="cube-outline"
          label="Open order"
          onPress={() => navigation.navigate('Order', { id: orderId })}
        />
      )}
      {cancels && (
        <Button
          grow
          kind="secondary"
          danger
          icon="close-circle-outline"
          label="Cancel invoice"
          onPress={() => navigation.navigate('CancelInvoice', { id })}
        />
      )}
    </ButtonRow>
  );
}

export const IssuedInvoice = ({ invoice }) => (
  <>
    <InvoiceDocument
      // Once cancelled, it returns to its top, which says so.
      key={invoice.status}
      invoice={invoice}
      below={useMember().can('bill') && <SellerActions invoice={invoice} />}
    />
    <DocumentFooter invoice={invoice} />
  </>
);
