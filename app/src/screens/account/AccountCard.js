import { useNavigation } from '@react-navigation/native';
import { formatContact } from '@wholesale/rules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { plural, Text } from '../../components/Text';
import { signOut } from '../../hooks/account';
import { useAllDrafts } from '../../hooks/pending';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/feedback';
import { useSession } from '../../stores/session';

export function SignOutButton() {
  const unsent = useAllDrafts().length;
  const { run, busy } = useAction(
    async () => {
      const message = unsent
        ? `${plural(unsent, 'bill')} on this phone ${unsent === 1 ? 'is' : 'are'} not sent yet. Unsent bills are kept, and go out when you sign in here again.`
        : 'You will need a new code, and a network, to sign in again.';
      if (await confirm({ title: 'Sign out?', message, label: 'Sign out' })) await signOut();
    },
    { reads: true },
  );
  return (
    <Button kind="secondary" icon="log-out-outline" label="Sign out" busy={busy} onPress={run} />
  );
}

export function AccountCard() {
  const navigation = useNavigation();
  const contact = useSession(({ account }) => account?.contact ?? '');
  return (
    <Card title="Your account">
      <Text>Signed in as {formatContact(contact)}</Text>
      <SignOutButton />
      <Button
        kind="quiet"
        danger
        label="Request account deletion"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
