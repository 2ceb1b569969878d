import { useState } from 'react';
import { Chips } from '../../components/Chips';
import { PagedList } from '../../components/List';
import { Screen, Toolbar } from '../../components/Screen';
import { Empty } from '../../components/States';
import { useWaitingBills } from '../../hooks/waitingBills';
import { WaitingBillRow } from './WaitingBillRow';

const VIEWS = [
  { value: 'waiting', label: 'Waiting' },
  { value: null, label: 'All' },
];

export function WaitingBillsScreen({ route }) {
  const [status, setStatus] = useState(route.params?.status ?? null);
  return (
    <Screen title="Owner's decisions">
      <Toolbar>
        <Chips options={VIEWS} value={status} onChange={setStatus} />
      </Toolbar>
      <PagedList
        list={useWaitingBills(status)}
        renderItem={(bill) => <WaitingBillRow bill={bill} />}
        empty={
          <Empty
            icon="checkmark-circle-outline"
            title="Nothing is waiting"
            message="A bill comes here when staff ask the owner about it."
          />
        }
      />
    </Screen>
  );
}
