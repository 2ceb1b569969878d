import { formatDate, formatRupees } from '@wholesale/rules';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Chip, Chips } from '../../components/Chips';
import { DateRangeInput } from '../../components/DateInput';
import { DraftRow } from '../../components/DraftRow';
import { PagedList } from '../../components/List';
import { Notice } from '../../components/Notice';
import { dotted, Row } from '../../components/Row';
import { Inset, Screen, Toolbar } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Empty, NoMatch } from '../../components/States';
import { plural } from '../../components/Text';
import { useInvoices } from '../../hooks/invoices';
import { useDrafts } from '../../hooks/pending';
import { useDebounced } from '../../hooks/useDebounced';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useMember } from '../../hooks/useMember';
import { useWaitingBills } from '../../hooks/waitingBills';
import { usePending } from '../../stores/pending';
import { WaitingBillRow } from '../waiting/WaitingBillRow';

const TYPING_PAUSE_MS = 300;

const STATUSES = [
  { value: null, label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'cancelled', label: 'Cancelled' },
];

/** Bills with no number yet come first, whatever the filters: they need someone's eye. */
function Unnumbered({ navigation }) {
  const drafts = useDrafts();
  const unreadable = usePending((pending) => pending.unreadable);
  const { items: handed = [] } = useWaitingBills();
  const { items: waiting = [] } = useWaitingBills('waiting');
  return (
    <>
      {unreadable > 0 && (
        <Notice
          tone="bad"
          message={`This version of the app cannot read ${plural(unreadable, 'unsent bill')} on this phone. Update the app, and do not clear its data.`}
        />
      )}
      {drafts.map((op) => (
        <DraftRow key={op.id} op={op} />
      ))}
      {waiting.map((waitingBill) => (
        <WaitingBillRow key={waitingBill.id} bill={waitingBill} />
      ))}
      {handed.length > waiting.length && (
        <Row
          icon="hand-left-outline"
          title="Owner's decisions"
          onPress={() => navigation.navigate('WaitingBills')}
        />
      )}
    </>
  );
}

export function BillsScreen({ navigation, route }) {
  const bills = useMember().can('bill');
  const search = useLocalStore('');
  const [status, setStatus] = useState(null);
  const { range } = route.params ?? {};
  const setRange = (next) => navigation.setParams({ range: next });
  const settledText = useDebounced(useStore(search).trim(), TYPING_PAUSE_MS);
  const filters = { search: settledText, status, ...range };
  const list = useInvoices(filters);

  const renderInvoice = ({ id, number, date, buyer, total, status: state }) => (
    <Row
      title={bills ? (buyer?.name ?? 'Walk-in') : number}
      details={dotted(bills && number, formatDate(date))}
      value={formatRupees(total)}
      badge={state === 'cancelled' && { label: 'Cancelled', tone: 'bad' }}
      onPress={() => navigation.navigate('Invoice', { id })}
    />
  );
  const empty = Object.values(filters).some(Boolean) ? (
    <NoMatch />
  ) : (
    <Empty
      icon="receipt-outline"
      title="No invoices yet"
      message="Each one appears here, ready to share."
    />
  );
  return (
    <Screen
      title={bills ? 'Bills' : 'My invoices'}
      actions={
        bills && (
          <Button
            kind="quiet"
            icon="add"
            label="New bill"
            onPress={() => navigation.navigate('NewBill')}
          />
        )
      }
    >
      <Toolbar>
        <SearchBar label={bills ? 'Search number or customer' : 'Search number'} search={search} />
        <Chips options={STATUSES} value={status} onChange={setStatus}>
          <Chip
            role="checkbox"
            label="Dates"
            selected={Boolean(range)}
            onPress={() => setRange(range ? undefined : {})}
          />
        </Chips>
        {range && (
          <Inset>
            <DateRangeInput range={range} onChange={setRange} />
          </Inset>
        )}
      </Toolbar>
      <PagedList
        // A new search starts at its newest match.
        key={JSON.stringify(filters)}
        list={list}
        renderItem={renderInvoice}
        header={bills && <Unnumbered navigation={navigation} />}
        empty={empty}
      />
    </Screen>
  );
}
