import { useNavigation } from '@react-navigation/native';
import { formatContact, formatMoment } from '@wholesale/rules';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { ButtonRow } from '../../components/Screen';
import { capitalised } from '../../components/Text';
import { approveMember, changeRole, removeMember } from '../../hooks/members';
import { useAction } from '../../hooks/useAction';
import { ask, confirm } from '../../stores/feedback';

const WHAT_ROLES_DO = {
  staff: 'Staff bill, pack orders and adjust stock.',
  retailer: 'A retailer orders from your catalogue.',
};

async function remove({ id, name, status }) {
  const question =
    status === 'pending'
      ? {
          title: `Turn down ${name}?`,
          message: 'They would need a new invite.',
          label: 'Turn down',
        }
      : {
          title: `Remove ${name}?`,
          message:
            'They lose access at once. Any bills still unsent on their phone come to you to decide.',
          label: 'Remove',
        };
  if (await confirm({ ...question, danger: true })) await removeMember(id);
}

async function manage(member) {
  const other = member.role === 'staff' ? 'retailer' : 'staff';
  const choice = await ask({
    title: member.name,
    message: Object.values(WHAT_ROLES_DO).join(' '),
    choices: [
      { label: `Change role to ${other}`, value: 'role' },
      { label: 'Remove from business', value: 'remove', danger: true },
    ],
  });
  if (choice === 'role') await changeRole(member.id, other);
  if (choice === 'remove') await remove(member);
}

export function MemberRow({ member }) {
  const navigation = useNavigation();
  const { id, name, contact, role, status, deletionDueAt } = member;
  const action = useAction((work) => work(member));
  const pending = status === 'pending';
  const approve = () =>
    role === 'retailer'
      ? navigation.navigate('ApproveRetailer', { member })
      : action.run(() => approveMember(id));
  return (
    <Row
      title={name ?? 'You'}
      details={[
        formatContact(contact),
        deletionDueAt &&
          `Asked to delete their account. Their name and contact go on ${formatMoment(deletionDueAt)}.`,
      ]}
      badge={
        pending
          ? { label: `Pending ${role}`, tone: 'warn' }
          : { label: capitalised(role), tone: 'accent' }
      }
      onPress={pending || role === 'owner' ? undefined : () => action.run(manage)}
    >
      {pending && (
        <ButtonRow>
          <Button grow label="Approve" busy={action.busy} onPress={approve} />
          <Button
            grow
            kind="secondary"
            danger
            label="Turn down"
            onPress={() => action.run(remove)}
          />
        </ButtonRow>
      )}
    </Row>
  );
}
