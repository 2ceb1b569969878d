// Each view gives a report's `List` props: the rows, and the cards above and below them.
import { formatDate, formatQty, formatRupees, stateTaxName } from '@wholesale/rules';
import { Card, Figure, Figures } from '../../components/Card';
import { FigureCard, FigureGrid } from '../../components/FigureGrid';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { plural, Text } from '../../components/Text';
import { DailyChart } from './DailyChart';

export const salesView = (report) => ({
  header: report.count > 0 && (
    <>
      <FigureGrid>
        <FigureCard
          label="Sales"
          value={formatRupees(report.total)}
          note={plural(report.count, 'bill')}
        />
        <FigureCard label="Before GST" value={formatRupees(report.taxable)} tone="good" />
      </FigureGrid>
      <DailyChart {...report} />
    </>
  ),
  items: [...report.days].reverse(),
  keyOf: (day) => day.date,
  renderItem: ({ date, count, total }) => (
    <Row title={formatDate(date)} details={plural(count, 'bill')} value={formatRupees(total)} />
  ),
});

const TaxCard = ({ title, sums: { taxable, cgst, sgst, igst }, stateCode }) => (
  <Card title={title}>
    <Figures>
      {Object.entries({
        'Taxable value': taxable,
        CGST: cgst,
        [stateTaxName(stateCode)]: sgst,
        IGST: igst,
      }).map(([label, amount]) => (
        <Figure key={label} label={label} value={formatRupees(amount)} />
      ))}
    </Figures>
  </Card>
);

const SeriesCard = ({ first, last, issued, cancelled }) => (
  <Card title="Invoice numbers">
    <Figures>
      <Figure label="From" value={first} />
      <Figure label="To" value={last} />
      <Figure label="Issued" value={String(issued)} />
      <Figure label="Of these, cancelled" value={String(cancelled.length)} />
    </Figures>
    {cancelled.length > 0 && <Text kind="caption">{cancelled.join(', ')}</Text>}
  </Card>
);

export const gstView = (report, { stateCode }) => ({
  header: report.rates.length > 1 && (
    <TaxCard title="All rates" sums={report} stateCode={stateCode} />
  ),
  items: report.rates,
  keyOf: (rate) => String(rate.gstRate),
  renderItem: (rate) => (
    <TaxCard title={`GST ${rate.gstRate}%`} sums={rate} stateCode={stateCode} />
  ),
  footer: report.series.map((series) => <SeriesCard key={series.first} {...series} />),
});

export const topProductsView = (report) => ({
  items: report.items,
  keyOf: (item) => item.productId,
  renderItem: ({ name, qty, unit, taxable }) => (
    <Row
      title={name}
      details={`${formatQty(qty, unit)} sold`}
      value={formatRupees(taxable)}
      note="before GST"
    />
  ),
});

export const stockView = ({ costValue, wholesaleValue, withoutCost, items }) => ({
  header: items.length > 0 && (
    <>
      <FigureGrid>
        <FigureCard
          label="At latest cost"
          value={withoutCost.count < items.length ? formatRupees(costValue) : 'No costs'}
        />
        <FigureCard label="At wholesale price" value={formatRupees(wholesaleValue)} tone="good" />
      </FigureGrid>
      {withoutCost.count > 0 && (
        <Notice
          tone="warn"
          message={`The value at cost leaves out ${plural(withoutCost.count, 'product')} with no recorded cost, worth ${formatRupees(withoutCost.wholesaleValue)} at wholesale price.`}
        />
      )}
    </>
  ),
  items,
  keyOf: (item) => item.productId,
  renderItem: (item) => (
    <Row
      title={item.name}
      details={formatQty(item.stock, item.unit)}
      value={formatRupees(item.wholesaleValue)}
      note={item.costValue ? `Cost ${formatRupees(item.costValue)}` : 'No cost recorded'}
    />
  ),
});
