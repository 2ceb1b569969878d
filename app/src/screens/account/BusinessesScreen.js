import { DraftRow } from '../../components/DraftRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { capitalised, Heading } from '../../components/Text';
import { openBusiness } from '../../hooks/account';
import { useAllDrafts } from '../../hooks/pending';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { useSession } from '../../stores/session';
import { AccountCard } from './AccountCard';

/** Unsent bills of a business where this user no longer bills. No other screen would show them. */
function StrandedDrafts({ account }) {
  const billsIn = (businessId) =>
    account.memberships.some(
      (each) =>
        each.businessId === businessId && each.status === 'active' && each.role !== 'retailer',
    );
  const stranded = useAllDrafts().filter((op) => !billsIn(op.businessId));
  if (stranded.length === 0) return null;
  return (
    <>
      <Heading>Unsent bills</Heading>
      <Notice
        tone="warn"
        message="You no longer bill for this business. Bills made before that go to its owner. Show the owner any that are refused."
      />
      {stranded.map((op) => (
        <DraftRow key={op.id} op={op} screen="StrandedDraft" />
      ))}
    </>
  );
}

/** A new user's choice of role, and later the way to switch, start or join a business. */
export function BusinessesScreen({ navigation }) {
  const account = useSession((session) => session.account);
  const { businessId: openId } = useMember();
  const open = useAction(openBusiness, { reads: true });
  if (!account) return null;

  const membershipRow = ({ businessId, businessName, role, status }) => {
    const row = { title: businessName, details: capitalised(role), icon: 'storefront-outline' };
    if (status === 'pending') {
      return (
        <Row
          key={businessId}
          {...row}
          icon="hourglass-outline"
          details="Waiting for the owner to approve you. This updates by itself."
          badge={{ label: 'Pending', tone: 'warn' }}
        />
      );
    }
    if (businessId === openId)
      return <Row key={businessId} {...row} badge={{ label: 'Open', tone: 'good' }} />;
    return <Row key={businessId} {...row} onPress={() => open.run(businessId)} />;
  };
  return (
    <Screen title={openId ? 'Your businesses' : 'Welcome'}>
      <Body>
        {account.memberships.map(membershipRow)}
        <Heading>
          {account.memberships.length > 0 ? 'Add another' : 'How will you use the app?'}
        </Heading>
        <Row
          icon="briefcase-outline"
          title="Start a business"
          details="I am a wholesaler, and want to make GST bills."
          onPress={() => navigation.navigate('BusinessSetup')}
        />
        <Row
          icon="people-outline"
          title="Join a wholesaler"
          details="I have an invite code, as staff or as a retailer."
          onPress={() => navigation.navigate('Join')}
        />
        <StrandedDrafts account={account} />
        {!openId && <AccountCard />}
      </Body>
    </Screen>
  );
}
