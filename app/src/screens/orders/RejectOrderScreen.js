import { useQueryClient } from '@tanstack/react-query';
import { rejectionSchema } from '@wholesale/rules';
import { ReasonForm } from '../../components/form/ReasonForm';
import { advanceOrder } from '../../hooks/orders';

export function RejectOrderScreen({ route }) {
  const queryClient = useQueryClient();
  return (
    <ReasonForm
      title="Reject order"
      schema={rejectionSchema}
      hint="The retailer sees this."
      save={(fields) => advanceOrder(queryClient, route.params.id, 'reject', fields)}
    />
  );
}
