import { PAYMENT_MODE_NAMES } from '@wholesale/rules';
import { TotalBar } from '../../components/counter/TotalBar';
import { useSaveBill } from '../../hooks/useSaveBill';
import { bill, typedSettlement } from '../../stores/bill';

function describePayment(typed) {
  const { payment } = typedSettlement(typed);
  if (!payment) return 'Credit';
  const mode = PAYMENT_MODE_NAMES[payment.mode];
  const amount = payment.amount?.replace('₹', '').trim();
  return amount ? `${mode}, ₹${amount} paid` : mode;
}

/** It names the payment, since a bill can be saved without passing through Review. */
export function SaveBar(props) {
  const { run, busy } = useSaveBill();
  const note = bill.useBasket(describePayment);
  const saving = bill.useBasket((typed) => typed.saving);
  return (
    <TotalBar
      basket={bill}
      note={note}
      main={{ label: 'Save', onPress: run, busy: busy || saving }}
      {...props}
    />
  );
}
