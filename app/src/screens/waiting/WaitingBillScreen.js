import { useQueryClient } from '@tanstack/react-query';
import { formatMoment, issueSchema } from '@wholesale/rules';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { BuyerAddress } from '../../components/counter/BuyerAddress';
import { InvoiceDocument } from '../../components/InvoiceDocument';
import { Notice } from '../../components/Notice';
import { dotted } from '../../components/Row';
import { Body, ButtonRow, Footer, Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { confirmationsFor } from '../../hooks/askAboutRefusal';
import { rememberInvoice } from '../../hooks/invoices';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { decideWaitingBill, useWaitingBill } from '../../hooks/waitingBills';
import { clock } from '../../stores/api';
import { parseOrRefuse } from '../../stores/bill';
import { confirm } from '../../stores/feedback';
import { BillAgainButton } from '../invoices/IssuedInvoice';
import { DECISIONS } from './WaitingBillRow';

function Standing({
  bill: { status, makerName, createdAt, reason, invoiceNumber, warnings, problem },
}) {
  const { label, tone } = DECISIONS[status];
  const waits = status === 'waiting';
  const made = `Made ${makerName ? `by ${makerName} ` : ''}on ${formatMoment(createdAt)}.`;
  return (
    <>
      <Notice
        tone={tone}
        title={dotted(label, invoiceNumber)}
        message={reason ? `${made}\nReason: ${reason}` : made}
      />
      {problem && <Notice tone="bad" message={problem} />}
      {waits &&
        warnings.map(({ message }, index) => <Notice key={index} tone="bad" message={message} />)}
    </>
  );
}

/** Issuing confirms the warnings on screen and no others, so one that is newer is refused and shown. */
function OwnerChoices({ navigation, bill: { id, draft, warnings }, buyerAddress }) {
  const queryClient = useQueryClient();
  const issue = useAction(async (changes) => {
    const decision = parseOrRefuse(issueSchema, {
      confirm: confirmationsFor(warnings),
      expectedTotal: draft.total,
      buyerAddress,
      ...changes,
    });
    rememberInvoice(queryClient, await decideWaitingBill(id, 'issue', decision));
    navigation.replace('Invoice', { id });
  });
  return (
    <>
      <Button grow label="Issue invoice" disabled={!draft} busy={issue.busy} onPress={issue.run} />
      {(draft?.date > clock.today() || warnings.some(({ kind }) => kind === 'old_date')) && (
        <Button
          grow
          kind="secondary"
          label="Issue with today's date"
          onPress={() => issue.run({ dateToday: true })}
        />
      )}
      <Button
        grow
        kind="secondary"
        danger
        label="Decline"
        onPress={() => navigation.navigate('DeclineBill', { id })}
      />
    </>
  );
}

function WithdrawButton({ id }) {
  const { run, busy } = useAction(async () => {
    const question = { title: 'Withdraw this bill?', message: 'It will not become an invoice.' };
    if (await confirm({ ...question, label: 'Withdraw bill', danger: true }))
      await decideWaitingBill(id, 'withdraw');
  });
  return <Button grow kind="secondary" danger label="Withdraw" busy={busy} onPress={run} />;
}

function Choices({ navigation, bill, buyerAddress }) {
  const approves = useMember().can('approveBill');
  const { id, status, draft, orderId } = bill;
  if (status === 'issued')
    return (
      <Button grow label="Open invoice" onPress={() => navigation.replace('Invoice', { id })} />
    );
  if (status === 'waiting') {
    return approves ? (
      <OwnerChoices navigation={navigation} bill={bill} buyerAddress={buyerAddress} />
    ) : (
      <WithdrawButton id={id} />
    );
  }
  if (orderId)
    return (
      <Button
        grow
        kind="secondary"
        label="Open order"
        onPress={() => navigation.navigate('Order', { id: orderId })}
      />
    );
  return draft && <BillAgainButton invoice={draft} />;
}

function WaitingBill({ navigation, bill }) {
  const [buyerAddress, setBuyerAddress] = useState('');
  const decides = useMember().can('approveBill') && bill.status === 'waiting';
  const { draft, status } = bill;
  const above = (
    <>
      <Standing bill={bill} />
      {decides && draft && (
        <BuyerAddress
          party={draft.buyer}
          taxable={draft.taxable}
          value={buyerAddress}
          onChange={setBuyerAddress}
        />
      )}
    </>
  );
  return (
    <>
      {draft && status !== 'issued' ? (
        <InvoiceDocument invoice={draft} above={above} />
      ) : (
        <Body>{above}</Body>
      )}
      <Footer>
        <ButtonRow>
          <Choices navigation={navigation} bill={bill} buyerAddress={buyerAddress} />
        </ButtonRow>
      </Footer>
    </>
  );
}

export function WaitingBillScreen({ navigation, route }) {
  const query = useWaitingBill(route.params.id);
  return (
    <Screen title="Bill for the owner">
      <Loaded queries={[query]}>
        {() => <WaitingBill navigation={navigation} bill={query.data} />}
      </Loaded>
    </Screen>
  );
}
