import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { PartyList } from '../../components/PartyList';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { useMember } from '../../hooks/useMember';

const KINDS = [
  { value: 'customer', label: 'Customers' },
  { value: 'supplier', label: 'Suppliers' },
];

export function PartiesScreen({ navigation }) {
  const [kind, setKind] = useState('customer');
  const seesSuppliers = useMember().can('managePurchases');
  const filter = useCallback((party) => party.kind === kind, [kind]);
  const open = ({ id, refusal }) => navigation.navigate(refusal ? 'PartyEdit' : 'Ledger', { id });
  return (
    <Screen
      title="Parties"
      actions={
        <Button
          kind="quiet"
          icon="add"
          label={`Add ${kind}`}
          onPress={() => navigation.navigate('PartyEdit', { kind })}
        />
      }
    >
      <PartyList
        filter={filter}
        onPress={open}
        empty={
          <Empty
            icon="people-outline"
            title={`No ${kind}s yet`}
            message={`Tap Add ${kind} to start their account.`}
          />
        }
      >
        {seesSuppliers && <Chips options={KINDS} value={kind} onChange={setKind} />}
      </PartyList>
    </Screen>
  );
}
