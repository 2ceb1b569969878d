import { PullToRefresh } from '../../components/List';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useOwnParty } from '../../hooks/parties';
import { Ledger, PartyCard } from '../parties/Ledger';

const ENTRIES = [
  { screen: 'MyInvoices', title: 'My invoices', icon: 'receipt-outline' },
  { screen: 'MyLedger', title: 'My ledger', icon: 'book-outline' },
  { screen: 'Businesses', title: 'Switch business', icon: 'storefront-outline' },
  { screen: 'Settings', title: 'Settings', icon: 'settings-outline' },
];

export function RetailerAccountScreen({ navigation }) {
  const party = useOwnParty();
  return (
    <Screen title="Account">
      <Body refreshControl={<PullToRefresh />}>
        <Loaded queries={[party]}>{() => <PartyCard party={party.data} />}</Loaded>
        {ENTRIES.map(({ screen, ...row }) => (
          <Row key={screen} {...row} onPress={() => navigation.navigate(screen)} />
        ))}
      </Body>
    </Screen>
  );
}

export function MyLedgerScreen() {
  const party = useOwnParty();
  return (
    <Screen title="My ledger">
      <Loaded queries={[party]}>{() => <Ledger party={party.data} />}</Loaded>
    </Screen>
  );
}
