import { useEffect } from 'react';
import { InvoiceDocument } from '../../components/InvoiceDocument';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { useInvoice } from '../../hooks/invoices';
import { usePendingOp } from '../../hooks/pending';
import { DraftInvoice, DraftStatus } from './DraftInvoice';
import { IssuedInvoice } from './IssuedInvoice';

function SavedInvoice({ id }) {
  const query = useInvoice(id);
  return (
    <Screen title={query.data?.number ?? 'Invoice'}>
      <Loaded queries={[query]}>{() => <IssuedInvoice invoice={query.data} />}</Loaded>
    </Screen>
  );
}

/** A bill by its id: a draft while it is in the queue, and then whatever it has become. */
export function InvoiceScreen({ navigation, route }) {
  const { id } = route.params;
  const op = usePendingOp(id);
  const withOwner = Boolean(op?.landed) && op.landed.status !== 'issued';
  useEffect(() => {
    if (withOwner) navigation.replace('WaitingBill', { id });
  }, [withOwner, navigation, id]);

  if (!op || op.landed?.status === 'issued') return <SavedInvoice id={id} />;
  return (
    <Screen title="Draft bill">
      <DraftInvoice op={op} />
    </Screen>
  );
}

/** A draft of a business where the user no longer bills, which can only be read. */
export function StrandedDraftScreen({ route }) {
  const op = usePendingOp(route.params.id);
  return (
    <Screen title="Draft bill">
      {op && !op.landed ? (
        <InvoiceDocument invoice={op.draft} above={<DraftStatus op={op} />} />
      ) : (
        <Empty icon="checkmark-circle-outline" title="The owner has this bill now" />
      )}
    </Screen>
  );
}
