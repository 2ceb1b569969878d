import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { plural } from '../components/Text';
import { useAlertCount, useUnseenOrderNews } from '../hooks/alerts';
import { useDrafts } from '../hooks/pending';
import { useMember } from '../hooks/useMember';
import { DashboardScreen } from '../screens/home/DashboardScreen';
import { MoreScreen } from '../screens/home/MoreScreen';
import { BillsScreen } from '../screens/invoices/BillsScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { CatalogueScreen } from '../screens/retailer/CatalogueScreen';
import { RetailerAccountScreen } from '../screens/retailer/RetailerAccountScreen';
import { colors, fonts, tones } from '../styles/theme';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const tab = (name, getComponent, icon, badge, listeners) => (
  <Tab.Screen
    name={name}
    getComponent={getComponent}
    listeners={listeners}
    options={{
      tabBarAccessibilityLabel: badge ? plural(badge, `${name} alert`) : name,
      tabBarBadge: badge || undefined,
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      ),
    }}
  />
);

function TabBar({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {children}
    </Tab.Navigator>
  );
}

const WholesalerTabs = () => (
  <TabBar>
    {tab('Home', () => DashboardScreen, 'home', useAlertCount('waitingBill'))}
    {tab('Bills', () => BillsScreen, 'receipt', useDrafts().length)}
    {tab('Orders', () => OrdersScreen, 'cube', useAlertCount('newOrder'))}
    {tab('More', () => MoreScreen, 'grid', useAlertCount('joinRequest', 'lowStock'))}
  </TabBar>
);

function RetailerTabs() {
  const { unseen, markSeen } = useUnseenOrderNews();
  return (
    <TabBar>
      {tab('Catalogue', () => CatalogueScreen, 'storefront')}
      {tab('Orders', () => OrdersScreen, 'cube', unseen, { focus: markSeen, blur: markSeen })}
      {tab('Account', () => RetailerAccountScreen, 'person')}
    </TabBar>
  );
}

export const Tabs = () => (useMember().can('viewBusiness') ? <WholesalerTabs /> : <RetailerTabs />);

const styles = StyleSheet.create({
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  badge: { backgroundColor: tones.bad.text, fontFamily: fonts.medium, fontSize: 11 },
});
