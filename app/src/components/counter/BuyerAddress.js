import { needsBuyerDetails } from '@wholesale/rules';
import { Input } from '../form/Input';

/** Asks in place for the address that the law wants on this bill, if the customer has none. */
export function BuyerAddress({ party, taxable, value, onChange }) {
  if (!party || party.address || !needsBuyerDetails({ buyer: party, taxable: taxable ?? 0 }))
    return null;
  return (
    <Input
      label="Customer's address"
      hint="GST requires it on this bill. It is saved to the customer."
      keys="lines"
      value={value}
      onChangeText={onChange}
    />
  );
}
