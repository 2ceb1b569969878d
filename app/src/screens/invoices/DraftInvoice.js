import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { InvoiceDocument } from '../../components/InvoiceDocument';
import { Notice } from '../../components/Notice';
import { ButtonRow, Footer } from '../../components/Screen';
import { handOverDraft, releaseDraft } from '../../hooks/pending';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { bill, startFixing } from '../../stores/bill';
import { confirm } from '../../stores/feedback';
import { idIsTaken } from '../../sync/pendingOp';
import { DocumentFooter } from './DocumentFooter';
import { BillAgainButton } from './IssuedInvoice';
import { useCounterWith } from './useCounterWith';

const ON_ITS_WAY = {
  bill: 'Saved on this phone. It gets its number as soon as it reaches the server.',
  ask_owner: 'Saved on this phone. It goes to the owner as soon as it reaches the server.',
  discard: 'It is discarded as soon as the server confirms that it has no invoice.',
};

const DISCARD = {
  title: 'Discard this bill?',
  message:
    'It will never get an invoice, and stock and dues stay as they are. If the goods have left, fix it instead.',
  label: 'Discard bill',
  danger: true,
};

function Choices({ op }) {
  const approves = useMember().can('approveBill');
  const openCounter = useCounterWith();
  const handOver = useAction(async () => {
    if (approves && !(await confirm(DISCARD))) return;
    await handOverDraft(op, approves ? 'discard' : 'ask_owner');
    // A fix that was begun is of no use now.
    if (bill.getState().id === op.id) bill.start();
  });
  return (
    <>
      <Button
        grow
        label="Fix bill"
        disabled={!openCounter}
        onPress={() => openCounter((productsById) => startFixing(op, productsById))}
      />
      <Button
        grow
        kind="secondary"
        danger={approves}
        label={approves ? 'Discard' : 'Ask owner'}
        busy={handOver.busy}
        onPress={handOver.run}
      />
    </>
  );
}

/** The server holds an earlier form of this same bill, which is the one that counts. */
function FirstSave({ op }) {
  const navigation = useNavigation();
  const open = useAction(async () => {
    await releaseDraft(op.id);
    if (!op.refusal.details.invoiceId) navigation.replace('WaitingBill', { id: op.id });
  });
  return (
    <>
      <Button grow label="Open the saved one" busy={open.busy} onPress={open.run} />
      <BillAgainButton invoice={op.draft} />
    </>
  );
}

export function DraftStatus({ op: { refusal, kind, draft } }) {
  if (!refusal) return <Notice message={ON_ITS_WAY[kind]} />;
  // The server does not name a product that it no longer has.
  const gone =
    refusal.code === 'not_found' &&
    draft.lines.find((line) => line.productId === refusal.details?.productId);
  const message = gone ? `${gone.name} is no longer in the catalogue.` : refusal.message;
  return <Notice tone="bad" title="This bill was refused" message={message} />;
}

/** While its outcome is unknown a draft cannot be edited, since the server may already have it. */
export const DraftInvoice = ({ op }) => (
  <>
    <InvoiceDocument invoice={op.draft} above={<DraftStatus op={op} />} />
    {op.refusal ? (
      <Footer>
        <ButtonRow>{idIsTaken(op.refusal) ? <FirstSave op={op} /> : <Choices op={op} />}</ButtonRow>
      </Footer>
    ) : (
      <DocumentFooter invoice={op.draft} />
    )}
  </>
);
