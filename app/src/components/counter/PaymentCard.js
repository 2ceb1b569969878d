import { attempt, formatAmount, formatPaise, PAYMENT_MODE_NAMES, toPaise } from '@wholesale/rules';
import { paymentModeOf } from '../../stores/bill';
import { Card } from '../Card';
import { Input } from '../form/Input';
import { Tiles } from '../Tiles';

const ICONS = {
  cash: 'cash-outline',
  upi: 'qr-code-outline',
  bank: 'business-outline',
  cheque: 'document-text-outline',
};
const CREDIT = { value: 'credit', label: 'Credit', icon: 'time-outline' };

export const PAYMENT_TILES = Object.entries(PAYMENT_MODE_NAMES).map(([value, label]) => ({
  value,
  label,
  icon: ICONS[value],
}));

function describePaid(paidAmount, total) {
  if (!paidAmount.trim() || !total) return { hint: 'Leave it blank if paid in full.' };
  const { value, refusal } = attempt(() => toPaise(total) - toPaise(paidAmount));
  if (refusal) return { error: refusal.message };
  return value < 0
    ? { error: 'This is more than the total.' }
    : { hint: `${formatPaise(value)} goes on credit.` };
}

/** `typed` holds `partyId`, `paymentMode` and `paidAmount`. A walk-in pays in full. */
export function PaymentCard({ typed, total, onChange }) {
  const mode = paymentModeOf(typed);
  return (
    <Card title="Payment">
      <Tiles
        label="Payment"
        options={typed.partyId ? [CREDIT, ...PAYMENT_TILES] : PAYMENT_TILES}
        value={mode}
        onChange={(paymentMode) => onChange({ paymentMode })}
      />
      {typed.partyId && mode !== 'credit' && (
        <Input
          label="Amount paid ₹"
          keys="decimal"
          placeholder={total && formatAmount(total)}
          value={typed.paidAmount}
          onChangeText={(paidAmount) => onChange({ paidAmount })}
          {...describePaid(typed.paidAmount, total)}
        />
      )}
    </Card>
  );
}
