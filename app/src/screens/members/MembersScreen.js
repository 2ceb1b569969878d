import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useMembers } from '../../hooks/members';
import { InvitesCard } from './InvitesCard';
import { MemberRow } from './MemberRow';

export function MembersScreen() {
  const members = useMembers();
  const withStatus = (wanted) => members.data.filter(({ status }) => status === wanted);
  const header = () => (
    <>
      {withStatus('pending').map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
      <InvitesCard />
    </>
  );
  return (
    <Screen title="Members">
      <Loaded queries={[members]}>
        {() => (
          <List
            items={withStatus('active')}
            header={header()}
            renderItem={(member) => <MemberRow member={member} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
