import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExportButtons } from '../../components/ExportButtons';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { plural, Text } from '../../components/Text';
import { requestDeletion } from '../../hooks/account';
import { useAllDrafts } from '../../hooks/pending';
import { useAction } from '../../hooks/useAction';
import { clock } from '../../stores/api';
import { confirm, toast } from '../../stores/feedback';
import { activeMemberships, useSession } from '../../stores/session';
import { lostRightToBill } from '../../sync/pendingOp';

// GST began on this day, so the register from then is the whole register.
const GST_START = '2017-07-01';

export function DeleteAccountScreen() {
  const owned = activeMemberships(useSession((session) => session.account)).filter(
    ({ role }) => role === 'owner',
  );
  // A bill that can never be sent must not keep its maker from leaving.
  const unsent = useAllDrafts().filter((op) => !lostRightToBill(op.refusal)).length;
  const closing = owned.map(({ businessName }) => businessName).join(' and ');

  const { run, busy } = useAction(
    async () => {
      const message = closing
        ? `In 14 days ${closing} closes, and all but its invoices is removed. Share the sales register and party balances first.`
        : 'You are signed out everywhere now, and your data is removed in 14 days.';
      if (
        !(await confirm({
          title: 'Delete your account?',
          message,
          label: 'Delete my account',
          danger: true,
        }))
      )
        return;
      await requestDeletion();
      toast('Your deletion request is recorded. Sign in within 14 days to withdraw it.');
    },
    { reads: true },
  );
  return (
    <Screen title="Delete account">
      <Body>
        <Card>
          <Text>
            A request signs you out on every phone. Sign in within 14 days to change your mind.
          </Text>
          <Text>
            After that your phone number or email, name, devices and memberships are removed.
            Invoices stay, as tax law requires, with no link to you.
          </Text>
        </Card>
        {owned.map(({ businessId, businessName }) => (
          <Card key={businessId} title={`${businessName} will close`}>
            <Text>
              Its products, customers, ledgers, orders and members are removed, and you can no
              longer open its invoices. Keep your own copy first.
            </Text>
            <ExportButtons range={{ from: GST_START, to: clock.today() }} businessId={businessId} />
          </Card>
        ))}
      </Body>
      <Footer>
        {unsent > 0 && (
          <Notice
            tone="warn"
            message={`First send or settle the ${plural(unsent, 'unsent bill')} on this phone.`}
          />
        )}
        <Button danger label="Request deletion" disabled={unsent > 0} busy={busy} onPress={run} />
      </Footer>
    </Screen>
  );
}
