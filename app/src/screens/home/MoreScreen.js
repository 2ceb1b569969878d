import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { useAlertCount } from '../../hooks/alerts';
import { useMember } from '../../hooks/useMember';

const ENTRIES = [
  {
    screen: 'Products',
    title: 'Products',
    icon: 'pricetags-outline',
    alert: 'lowStock',
    counted: 'low',
  },
  {
    screen: 'Products',
    params: { picksForMovement: true },
    title: 'Stock movement',
    icon: 'swap-vertical-outline',
  },
  {
    screen: 'Categories',
    title: 'Categories',
    icon: 'albums-outline',
    permission: 'manageCatalogue',
  },
  { screen: 'Parties', title: 'Parties', icon: 'people-outline' },
  { screen: 'Reports', title: 'Reports', icon: 'stats-chart-outline', permission: 'viewReports' },
  {
    screen: 'Members',
    title: 'Members',
    icon: 'person-add-outline',
    permission: 'manageMembers',
    alert: 'joinRequest',
    counted: 'waiting',
  },
  { screen: 'Businesses', title: 'Switch business', icon: 'storefront-outline' },
  { screen: 'Settings', title: 'Settings', icon: 'settings-outline' },
];

function Entry({ navigation, entry: { screen, params, title, icon, alert, counted } }) {
  const count = useAlertCount(alert);
  const badge = count > 0 && { label: `${count} ${counted}`, tone: 'warn' };
  return (
    <Row
      icon={icon}
      title={title}
      badge={badge}
      onPress={() => navigation.navigate(screen, params)}
    />
  );
}

export function MoreScreen({ navigation }) {
  const { can } = useMember();
  return (
    <Screen title="More">
      <Body>
        {ENTRIES.filter(({ permission = 'viewBusiness' }) => can(permission)).map((entry) => (
          <Entry key={entry.title} navigation={navigation} entry={entry} />
        ))}
      </Body>
    </Screen>
  );
}
