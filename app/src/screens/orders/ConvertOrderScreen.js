import { useQueryClient } from '@tanstack/react-query';
import {
  attempt,
  billLinesOfOrder,
  conversionSchema,
  draftInvoice,
  outcomeOf,
} from '@wholesale/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { BuyerAddress } from '../../components/counter/BuyerAddress';
import { PaymentCard } from '../../components/counter/PaymentCard';
import { SummaryCard } from '../../components/counter/SummaryCard';
import { FromBooks } from '../../components/FromBooks';
import { standingOf } from '../../components/partyText';
import { Row } from '../../components/Row';
import { Body, Footer, Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { askAboutRefusal, hasWayPast } from '../../hooks/askAboutRefusal';
import { useBusiness } from '../../hooks/business';
import { rememberInvoice } from '../../hooks/invoices';
import { convertOrder, useOrder } from '../../hooks/orders';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { askOwner } from '../../hooks/waitingBills';
import { clock } from '../../stores/api';
import { parseOrRefuse, typedSettlement } from '../../stores/bill';
import { tell, toast } from '../../stores/feedback';

const PAYMENT_ADVICE =
  "If that bill does not show this payment, record it in the customer's ledger.";

function useConversion(navigation, orderId, fields) {
  const queryClient = useQueryClient();
  const approves = useMember().can('approveBill');
  const [waitingId] = useState(randomUUID);

  async function convert(request) {
    const { value: invoice, refusal } = await outcomeOf(convertOrder(orderId, request));
    if (invoice) {
      rememberInvoice(queryClient, invoice);
      return navigation.replace('Invoice', { id: invoice.id });
    }
    // Someone else was first, or an earlier try did arrive.
    const { invoiceId, waitingBillId, total } = refusal.details ?? {};
    if (invoiceId || waitingBillId) {
      if (request.payment) tell('Check its payment', `${refusal.message} ${PAYMENT_ADVICE}`);
      else toast(refusal.message);
      return navigation.replace(invoiceId ? 'Invoice' : 'WaitingBill', {
        id: invoiceId ?? waitingBillId,
      });
    }
    if (!hasWayPast(refusal)) throw refusal;

    const choice = await askAboutRefusal(refusal, approves);
    if (choice?.currentPrices) return convert({ ...request, expectedTotal: total });
    if (choice?.confirm)
      return convert({ ...request, confirm: [...(request.confirm ?? []), ...choice.confirm] });
    if (!choice?.askOwner) return;
    await askOwner({ ...request, id: waitingId, orderId });
    navigation.replace('WaitingBill', { id: waitingId });
  }
  return useAction(() => convert(parseOrRefuse(conversionSchema, fields)));
}

function Conversion({ navigation, order, business, party, products }) {
  const [typed, setTyped] = useState({
    partyId: party.id,
    paymentMode: null,
    paidAmount: '',
    buyerAddress: '',
  });
  const change = (fields) => setTyped({ ...typed, ...fields });
  const bill = { lines: billLinesOfOrder(order) };
  const { value: draft, refusal } = attempt(() =>
    draftInvoice({ bill, business, party, products, today: clock.today() }),
  );
  const { run, busy } = useConversion(navigation, order.id, {
    ...typedSettlement(typed),
    expectedTotal: draft?.total,
  });
  return (
    <>
      <Body>
        <Row icon="person-outline" title={party.name} details={standingOf(party)} />
        <BuyerAddress
          party={party}
          taxable={draft?.taxable}
          value={typed.buyerAddress}
          onChange={(buyerAddress) => change({ buyerAddress })}
        />
        <PaymentCard typed={typed} total={draft?.total} onChange={change} />
        <SummaryCard totals={draft} problem={refusal?.message} business={business} party={party} />
      </Body>
      <Footer>
        <Button label="Save invoice" disabled={!draft} busy={busy} onPress={run} />
      </Footer>
    </>
  );
}

export function ConvertOrderScreen({ navigation, route }) {
  const order = useOrder(route.params.id);
  const business = useBusiness();
  return (
    <Screen title="Convert to invoice">
      <Loaded queries={[order, business]}>
        {() => (
          <FromBooks index="partiesById" id={order.data.retailerPartyId}>
            {(party, books) => (
              <Conversion
                navigation={navigation}
                order={order.data}
                business={business.data}
                party={party}
                products={books.productsById}
              />
            )}
          </FromBooks>
        )}
      </Loaded>
    </Screen>
  );
}
