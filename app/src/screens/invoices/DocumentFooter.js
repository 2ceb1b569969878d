import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ButtonRow, Footer } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { printInvoice, shareInvoice } from '../../invoice/invoicePdf';

export const usePrinting = (invoice, options) =>
  useAction(() => printInvoice(invoice, options), { reads: true });

/** Share, Print and New bill, one tap each. None needs the network, and none saves anything. */
export function DocumentFooter({ invoice }) {
  const navigation = useNavigation();
  const share = useAction(() => shareInvoice(invoice), { reads: true });
  const print = usePrinting(invoice);
  return (
    <Footer>
      <ButtonRow>
        <Button
          grow
          icon="share-social-outline"
          label="Share PDF"
          busy={share.busy}
          onPress={share.run}
        />
        <Button grow kind="secondary" label="Print" busy={print.busy} onPress={print.run} />
        {useMember().can('bill') && (
          <Button
            grow
            kind="secondary"
            label="New bill"
            onPress={() => navigation.replace('NewBill')}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}
