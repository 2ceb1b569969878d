import { formatMoment } from '@wholesale/rules';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ButtonRow } from '../../components/Screen';
import { capitalised, Text } from '../../components/Text';
import { createInvite, useInvites } from '../../hooks/members';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { shareText } from '../../services/shareText';
import { colors, layout } from '../../styles/theme';

function Invite({ code, role, expiresAt }) {
  const { businessName } = useMember();
  const message = `Join ${businessName} on the Wholesale Billing app. Sign in, tap "Join a wholesaler" and enter the code ${code}.`;
  const share = useAction(() => shareText(message), { reads: true });
  return (
    <View style={layout.row}>
      <View style={layout.grow}>
        <Text kind="title" selectable testID="invite-code">
          {code}
        </Text>
        <Text kind="caption">
          {capitalised(role)}, until {formatMoment(expiresAt)}
        </Text>
      </View>
      <IconButton
        icon="share-social-outline"
        label={`Share code ${code}`}
        color={colors.accent}
        onPress={share.run}
      />
    </View>
  );
}

export function InvitesCard() {
  const { items: invites = [] } = useInvites();
  const invite = useAction(createInvite);
  return (
    <Card title="Invite codes">
      <Text kind="caption">
        A code works once, for 7 days. You approve each person who uses one.
      </Text>
      <ButtonRow>
        <Button
          grow
          kind="secondary"
          label="Invite retailer"
          onPress={() => invite.run('retailer')}
        />
        <Button grow kind="secondary" label="Invite staff" onPress={() => invite.run('staff')} />
      </ButtonRow>
      {invites.map((each) => (
        <Invite key={each.code} {...each} />
      ))}
    </Card>
  );
}
