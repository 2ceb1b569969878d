import { useQueryClient } from '@tanstack/react-query';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/form/Toggle';
import { Row } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { appVersion } from '../../config/settings';
import { changeBusiness, useBusiness } from '../../hooks/business';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { AccountCard } from '../account/AccountCard';

function OwnerSettings({ navigation, business }) {
  const queryClient = useQueryClient();
  const setAlerts = useAction((lowStockAlerts) => changeBusiness(queryClient, { lowStockAlerts }));
  return (
    <>
      <Row
        icon="storefront-outline"
        title="Business profile"
        details="Name, GSTIN, address and invoice prefix"
        onPress={() => navigation.navigate('BusinessProfile')}
      />
      <Row
        icon="document-text-outline"
        title="Invoice settings"
        details="UPI, bank details, terms and GST rates"
        onPress={() => navigation.navigate('InvoiceSettings')}
      />
      <Card>
        <Toggle
          label="Low-stock alerts"
          hint="A banner when a product reaches its reorder level."
          value={business.lowStockAlerts}
          onChange={setAlerts.run}
        />
      </Card>
    </>
  );
}

export function SettingsScreen({ navigation }) {
  const business = useBusiness();
  const { can } = useMember();
  return (
    <Screen title="Settings">
      <Body>
        {can('manageSettings') && (
          <Loaded queries={[business]}>
            {() => <OwnerSettings navigation={navigation} business={business.data} />}
          </Loaded>
        )}
        <AccountCard />
        <Text kind="caption">
          Wholesale Billing {appVersion}. Alerts appear only while the app is open.
        </Text>
      </Body>
    </Screen>
  );
}
