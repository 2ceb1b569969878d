import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { describeInvoice } from '../invoice/describeInvoice';
import { qrCode } from '../invoice/qrCode';
import { colors, layout } from '../styles/theme';
import { Card, Figure, Figures, Rule } from './Card';
import { List } from './List';
import { Notice } from './Notice';
import { dotted, Row } from './Row';
import { Text } from './Text';
import { figureRows, TotalsCard } from './TotalsCard';

const QR_SIDE = 168;

const Party = ({ label, party: { name, address, gstin, state } }) => (
  <View>
    <Text kind="caption">{label}</Text>
    <Text kind="strong">{name}</Text>
    {[address, gstin && `GSTIN ${gstin}`, state].filter(Boolean).map((line) => (
      <Text key={line} kind="caption">
        {line}
      </Text>
    ))}
  </View>
);

const Line = ({ name, hsn, qty, price, discount, taxable, rate, tax, amount }) => (
  <Row
    title={name}
    details={[
      dotted(`${qty} × ₹${price}`, discount && `${discount} off`, `HSN\u00a0${hsn}`),
      rate && `₹${taxable} + ${rate} GST ₹${tax}`,
    ]}
    value={`₹${amount}`}
  />
);

function HsnSummary({ columns, rows }) {
  const heads = columns.filter(({ key }) => ['cgst', 'sgst', 'igst'].includes(key));
  return (
    <Card title="Tax by HSN">
      {rows.map((row) => (
        <View key={`${row.hsn} ${row.rate}`}>
          <Figure label={`${row.hsn} at ${row.rate}`} value={`₹${row.tax}`} />
          <Text kind="caption" figures>
            {dotted(`On ₹${row.taxable}`, ...heads.map(({ key, label }) => label + row[key]))}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function UpiCode({ link, caption, id }) {
  const { path, size } = useMemo(() => qrCode(link), [link]);
  return (
    <View style={layout.centred}>
      <View role="img" aria-label={`UPI QR code. ${caption}`}>
        <Svg width={QR_SIDE} height={QR_SIDE} viewBox={`0 0 ${size} ${size}`} style={styles.qr}>
          <Path d={path} fill={colors.text} />
        </Svg>
      </View>
      <Text kind="strong">{caption}</Text>
      <Text kind="caption">{id}</Text>
    </View>
  );
}

const Paragraph = ({ label, text }) =>
  text && (
    <View>
      <Text kind="caption">{label}</Text>
      <Text>{text}</Text>
    </View>
  );

/** The invoice as stacked cards, from the description that the PDF prints. `above` and `below` scroll with it. */
export function InvoiceDocument({ invoice, above, below }) {
  const doc = useMemo(() => describeInvoice(invoice), [invoice]);
  const { notice, hsnSummary, upi, bankDetails, terms } = doc;
  const header = (
    <>
      {above}
      {notice && (
        <Notice
          tone={notice.kind === 'draft' ? 'warn' : 'bad'}
          title={notice.heading}
          message={above ? null : notice.detail}
        />
      )}
      <Card>
        <View style={layout.apart}>
          <Text kind="heading">{doc.title}</Text>
          <Text kind="title" tone="accent" figures>
            {doc.total.value}
          </Text>
        </View>
        <Figures>{figureRows(doc.facts)}</Figures>
        <Rule />
        <Party label="Billed to" party={doc.buyer} />
      </Card>
    </>
  );
  const footer = (
    <>
      <TotalsCard totals={doc.totals} total={doc.total}>
        <Text kind="caption">{doc.words}</Text>
        {doc.payment.length > 0 && <Figures>{figureRows(doc.payment)}</Figures>}
      </TotalsCard>
      {hsnSummary && <HsnSummary {...hsnSummary} />}
      <Card>
        {upi && <UpiCode {...upi} />}
        <Party label="From" party={doc.seller} />
        <Paragraph label="Bank details" text={bankDetails} />
        <Paragraph label="Terms" text={terms} />
      </Card>
      {below}
    </>
  );
  return (
    <List
      items={doc.lines}
      keyOf={(line) => line.serial}
      renderItem={(line) => <Line {...line} />}
      header={header}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ qr: { backgroundColor: colors.card } });
