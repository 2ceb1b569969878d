import { formatContact, newPartySchema, requireOtherGstin } from '@wholesale/rules';
import { Card, Figure } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { GstinAndState } from '../../components/form/GstinAndState';
import { FromBooks } from '../../components/FromBooks';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useBusiness } from '../../hooks/business';
import { closeScreen } from '../../hooks/closeScreen';
import { approveMember } from '../../hooks/members';
import { changeParty, createParty, queueCustomer } from '../../hooks/parties';
import { useMember } from '../../hooks/useMember';
import { asFormValues, useSavingForm } from '../../hooks/useSavingForm';
import { chooseCustomer } from '../../stores/bill';

const FIELDS = [
  'kind',
  'name',
  'phone',
  'gstin',
  'stateCode',
  'address',
  'creditLimit',
  'openingBalance',
];

function AccountFields({ kind, linkedRetailer }) {
  const owed = kind === 'customer' ? 'What they already owe you' : 'What you already owe them';
  return (
    <Card title="Account">
      {kind === 'customer' && (
        <TextField
          name="creditLimit"
          label="Credit limit ₹"
          optional
          keys="decimal"
          hint="Blank means no limit. 0 means no credit."
        />
      )}
      <TextField
        name="openingBalance"
        label="Opening balance ₹"
        optional
        keys="signed"
        hint={`${owed}. Put a minus before an advance.`}
      />
      {linkedRetailer && (
        <Figure
          label="Linked retailer"
          value={`${linkedRetailer.name}\n${formatContact(linkedRetailer.contact)}`}
        />
      )}
    </Card>
  );
}

/** A new customer can be `forBill`, which then names them, or `forMember`, a retailer being approved. */
function PartyForm({ navigation, business, party, kind, prefill, forBill, forMember }) {
  const { can } = useMember();
  const values = party ?? { kind, stateCode: business.stateCode, ...prefill };
  const saving = useSavingForm({
    schema: newPartySchema,
    defaultValues: asFormValues(
      { ...values, phone: values.phone && formatContact(values.phone) },
      FIELDS,
    ),
    async save(fields, { id: newId, changes }) {
      requireOtherGstin(fields, business);
      const id = party?.id ?? newId;
      if (party && !party.pending) await changeParty(id, changes);
      else if (fields.kind === 'supplier' || forMember) await createParty({ ...fields, id });
      else await queueCustomer(business.id, { ...fields, id });

      if (forBill) chooseCustomer(id);
      if (forMember) await approveMember(forMember, id);
      closeScreen(navigation);
    },
  });
  return (
    <Form saving={saving} submitLabel={forMember ? 'Save and approve' : `Save ${values.kind}`}>
      {party?.refusal && (
        <Notice tone="bad" title="This customer was refused" message={party.refusal.message} />
      )}
      <Card>
        <TextField name="name" label="Name" keys="words" />
        <TextField name="phone" label="Phone" optional keys="phone" />
        <GstinAndState />
        <TextField
          name="address"
          label="Address"
          optional
          keys="lines"
          hint="Needed with a GSTIN, or on a bill of ₹50,000 or more."
        />
      </Card>
      {can('manageParties') && <AccountFields {...values} />}
    </Form>
  );
}

export function PartyEditScreen({ navigation, route }) {
  const { id, ...params } = route.params;
  const business = useBusiness();
  const form = (party) => (
    <PartyForm navigation={navigation} business={business.data} party={party} {...params} />
  );
  return (
    <Screen title={id ? 'Edit party' : `New ${params.kind}`}>
      <Loaded queries={[business]}>
        {() => (
          <FromBooks index="partiesById" id={id}>
            {form}
          </FromBooks>
        )}
      </Loaded>
    </Screen>
  );
}
