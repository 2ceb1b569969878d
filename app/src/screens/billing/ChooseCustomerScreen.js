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
  function addCustomer(searched) {
    const prefill = /^[\d\s+-]+$/.test(searched) ? { phone: searched } : { name: searched };
    navigation.replace('PartyEdit', { kind: 'customer', forBill: true, prefill });
  }
  const header = (readSearch) => (
    <ButtonRow>
      <Button grow kind="secondary" icon="walk-outline" label="Walk-in" onPress={choose} />
      <Button
        grow
        kind="secondary"
        icon="add"
        label="New customer"
        onPress={() => addCustomer(readSearch())}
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
