import { placeOfSupply } from '@wholesale/rules';
import { describeTotals } from '../../invoice/describeTotals';
import { Notice } from '../Notice';
import { TotalsCard } from '../TotalsCard';

/** The tax split of a sale that is not an invoice yet, worded as the invoice will word it. */
export function SummaryCard({ title = 'Summary', totals, problem, business, party }) {
  if (problem) return <Notice tone="bad" message={problem} />;
  const sale = {
    chargesGst: business.chargesGst,
    seller: business,
    placeOfSupplyState: placeOfSupply(business, party),
  };
  return <TotalsCard title={title} {...describeTotals({ ...totals, ...sale })} />;
}
