import { formatMoment } from '@wholesale/rules';
import { Footer, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { withdrawDeletion } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../stores/session';
import { SignOutButton } from './AccountCard';

export function DeletionPendingScreen() {
  const dueAt = useSession(({ account }) => account?.deletionDueAt);
  const { run, busy } = useAction(withdrawDeletion, { reads: true });
  return (
    <Screen title="Deletion requested">
      <Empty
        icon="trash-outline"
        title="Your account is about to be deleted"
        message={
          dueAt && `This happens on ${formatMoment(dueAt)}, unless you withdraw the request.`
        }
        action={{ label: 'Keep my account', onPress: run, busy }}
      />
      <Footer>
        <SignOutButton />
      </Footer>
    </Screen>
  );
}
