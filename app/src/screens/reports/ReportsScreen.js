import { addDays, startOfFinancialYear, startOfMonth } from '@wholesale/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { DateInput, DateRangeInput } from '../../components/DateInput';
import { ExportButtons } from '../../components/ExportButtons';
import { List } from '../../components/List';
import { Body, Inset, Screen, Toolbar } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useBusiness } from '../../hooks/business';
import { useReport } from '../../hooks/reports';
import { useMember } from '../../hooks/useMember';
import { clock } from '../../stores/api';
import { layout } from '../../styles/theme';
import { gstView, salesView, stockView, topProductsView } from './reportViews';

const REPORTS = [
  { value: 'sales', label: 'Sales', view: salesView },
  { value: 'gst', label: 'GST', view: gstView },
  { value: 'top-products', label: 'Top products', view: topProductsView },
  { value: 'stock', label: 'Stock value', view: stockView },
  { value: 'export', label: 'For accountant' },
];

function periods(today) {
  const lastMonthEnd = addDays(startOfMonth(today), -1);
  return {
    'This month': { from: startOfMonth(today), to: today },
    'Last month': { from: startOfMonth(lastMonthEnd), to: lastMonthEnd },
    Today: { from: today, to: today },
    'This year': { from: startOfFinancialYear(today), to: today },
  };
}

function RangeChoice({ range, onChange }) {
  const ranges = periods(clock.today());
  const options = Object.keys(ranges).map((label) => ({ value: label, label }));
  const matching = options.find(
    ({ value }) => ranges[value].from === range.from && ranges[value].to === range.to,
  );
  return (
    <>
      <Inset>
        <DateRangeInput range={range} onChange={onChange} />
      </Inset>
      <Chips
        options={options}
        value={matching?.value}
        onChange={(label) => onChange(ranges[label])}
      />
    </>
  );
}

function Report({ name, params }) {
  const report = useReport(name, params);
  const business = useBusiness();
  const { view } = REPORTS.find(({ value }) => value === name);
  const empty = (
    <Empty
      icon="stats-chart-outline"
      title={name === 'stock' ? 'No stock on this date' : 'No sales on these dates'}
      message="Try another date."
    />
  );
  return (
    <Loaded queries={[report, business]}>
      {() => <List {...view(report.data, business.data)} empty={empty} />}
    </Loaded>
  );
}

const Exports = ({ range }) => (
  <Body>
    <Card title="Files that open in Excel">
      <Text>
        The sales register has one row for each invoice line of these dates, with all that GSTR-1
        needs. Balances are as of now.
      </Text>
      <ExportButtons range={range} businessId={useMember().businessId} />
    </Card>
  </Body>
);

export function ReportsScreen() {
  const [name, setName] = useState('sales');
  const [range, setRange] = useState(() => periods(clock.today())['This month']);
  const [asOf, setAsOf] = useState(clock.today);
  return (
    <Screen title="Reports">
      <Toolbar>
        <Chips options={REPORTS} value={name} onChange={setName} />
        {name === 'stock' ? (
          <Inset>
            <View style={layout.grow}>
              <DateInput label="As of" value={asOf} onChange={setAsOf} />
            </View>
          </Inset>
        ) : (
          <RangeChoice range={range} onChange={setRange} />
        )}
      </Toolbar>
      {name === 'export' ? (
        <Exports range={range} />
      ) : (
        <Report key={name} name={name} params={name === 'stock' ? { asOf } : range} />
      )}
    </Screen>
  );
}
