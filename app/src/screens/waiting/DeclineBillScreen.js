import { declineSchema } from '@wholesale/rules';
import { ReasonForm } from '../../components/form/ReasonForm';
import { decideWaitingBill } from '../../hooks/waitingBills';

export const DeclineBillScreen = ({ route }) => (
  <ReasonForm
    title="Decline bill"
    schema={declineSchema}
    optional
    hint="The person who made the bill sees this."
    save={(fields) => decideWaitingBill(route.params.id, 'decline', fields)}
  />
);
