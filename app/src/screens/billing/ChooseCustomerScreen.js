import { Button } from '../../components/Button';
import { PartyList } from '../../components/PartyList';
import { ButtonRow, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { chooseCustomer } from '../../stores/bill';

const isBillable = (party) => party.kind === 'customer' && !party.refusal;

export function ChooseCustomerScreen({ navigation }) {
  function choose(party) {
    chooseCustomer(party?.id ?? null);
    navigation.goBack();
  }
  const header = (search) => (
    <ButtonRow>
      <Button grow kind="secondary" icon="walk-outline" label="Walk-in" onPress={choose} />
      <Button
        grow
        kind="secondary"
        icon="add"
        label="New customer"
        onPress={() =>
          navigation.replace('PartyEdit', {
            kind: 'customer',
            forBill: true,
            prefill: /^[\d\s+-]+$/.test(search) ? { phone: search } : { name: search },
          })
        }
      />
    </ButtonRow>
  );
  return (
    <Screen title="Choose customer">
      <PartyList
        autoFocus
        filter={isBillable}
        onPress={choose}
        header={header}
        empty={
          <Empty
            icon="people-outline"
            title="No customers yet"
            message="Add one to bill on credit."
          />
        }
      />
    </Screen>
  );
}
