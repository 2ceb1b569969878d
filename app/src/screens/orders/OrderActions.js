import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { acceptanceSchema, invalidInput, isBillableStatus, ORDER_ACTIONS } from '@wholesale/rules';
import { Button } from '../../components/Button';
import { ButtonRow, Footer } from '../../components/Screen';
import { advanceOrder } from '../../hooks/orders';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { confirm } from '../../stores/feedback';

const BUTTONS = {
  accept: { label: 'Accept' },
  reject: { label: 'Reject', kind: 'secondary', danger: true },
  cancel: { label: 'Cancel order', kind: 'secondary', danger: true },
  pack: { label: 'Mark packed' },
  dispatch: { label: 'Dispatch' },
  deliver: { label: 'Deliver' },
};

const CANCEL = {
  title: 'Cancel this order?',
  message: 'The wholesaler will not send it.',
  label: 'Cancel order',
  danger: true,
};

function acceptanceOf(order, lowered) {
  const changed = order.lines.filter(({ productId }) => productId in lowered);
  const lines = changed.map(({ productId }) => ({ productId, qty: lowered[productId] }));
  const { data, error } = acceptanceSchema.safeParse({ lines });
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw invalidInput(`${changed[path[1]].name}: ${message}`);
}

/** `lowered` maps a product's id to the quantity typed for accepting. */
export function OrderActions({ order, lowered }) {
  const { id, status, invoiceId } = order;
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { can } = useMember();
  const { run, busy } = useAction(async (action) => {
    if (action === 'cancel' && !(await confirm(CANCEL))) return;
    await advanceOrder(
      queryClient,
      id,
      action,
      action === 'accept' ? acceptanceOf(order, lowered) : undefined,
    );
  });
  const press = (action) =>
    action === 'reject' ? navigation.navigate('RejectOrder', { id }) : run(action);

  const offered = Object.entries(ORDER_ACTIONS).filter(
    ([, { from, permission }]) => from === status && can(permission),
  );
  const converts = can('bill') && isBillableStatus(status) && !invoiceId;
  if (offered.length === 0 && !converts) return null;
  return (
    <Footer>
      <ButtonRow>
        {offered.map(([action]) => (
          <Button
            key={action}
            grow
            {...BUTTONS[action]}
            busy={busy && action !== 'reject'}
            onPress={() => press(action)}
          />
        ))}
        {converts && (
          <Button
            grow
            kind="secondary"
            label="Convert to invoice"
            onPress={() => navigation.navigate('ConvertOrder', { id })}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}
