import { PAYMENT_MODE_NAMES } from '@wholesale/rules';
import { TotalBar } from '../../components/counter/TotalBar';
import { useSaveBill } from '../../hooks/useSaveBill';
import { bill, paymentModeOf } from '../../stores/bill';

/** It names the payment, since a bill can be saved without passing through Review. */
export function SaveBar(props) {
  const { run, busy } = useSaveBill();
  const mode = bill.useBasket(paymentModeOf);
  const saving = bill.useBasket((typed) => typed.saving);
  return (
    <TotalBar
      basket={bill}
      note={PAYMENT_MODE_NAMES[mode] ?? 'Credit'}
      main={{ label: 'Save', onPress: run, busy: busy || saving }}
      {...props}
    />
  );
}
