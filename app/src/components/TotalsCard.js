import { Card, Figure, Figures, Rule } from './Card';

export const figureRows = (entries) =>
  entries.map(({ key, label, value }) => <Figure key={key} label={label} value={value} />);

/** The `totals` and `total` of the invoice's description. */
export const TotalsCard = ({ title, totals, total, children }) => (
  <Card title={title}>
    <Figures>{figureRows(totals)}</Figures>
    <Rule />
    <Figure label={total.label} value={total.value} strong />
    {children}
  </Card>
);
