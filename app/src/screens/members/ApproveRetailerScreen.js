import { formatContact, isEmail } from '@wholesale/rules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PartyList } from '../../components/PartyList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBooks } from '../../hooks/books';
import { closeScreen } from '../../hooks/closeScreen';
import { approveMember } from '../../hooks/members';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/feedback';

const isLinkable = (party) => party.kind === 'customer' && !party.pending && !party.linkedRetailer;

export function ApproveRetailerScreen({ navigation, route }) {
  const { id, name, contact, suggestedPartyId } = route.params.member;
  const suggested = useBooks().books?.partiesById.get(suggestedPartyId);
  const link = useAction(async (party) => {
    const message = `${name} (${formatContact(contact)}) will see this customer's invoices and balance, and order on their account.`;
    if (!(await confirm({ title: `Link to ${party.name}?`, message, label: 'Link and approve' })))
      return;
    await approveMember(id, party.id);
    closeScreen(navigation);
  });
  const prefill = { name, phone: isEmail(contact) ? null : contact };
  const header = () => (
    <Card title={`Which customer is ${name}?`}>
      <Text>Verified as {formatContact(contact)}. Pick them from the list, or add them.</Text>
      {suggested && (
        <Button label={`Link to ${suggested.name}`} onPress={() => link.run(suggested)} />
      )}
      <Button
        kind={suggested ? 'secondary' : 'primary'}
        icon="add"
        label="New customer"
        onPress={() =>
          navigation.replace('PartyEdit', { kind: 'customer', prefill, forMember: id })
        }
      />
    </Card>
  );
  return (
    <Screen title="Approve retailer">
      <PartyList filter={isLinkable} onPress={link.run} header={header} />
    </Screen>
  );
}
