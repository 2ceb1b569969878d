import { shareBalances, shareSalesRegister } from '../hooks/reports';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';

export function ExportButtons({ range, businessId }) {
  const register = useAction(() => shareSalesRegister(businessId, range), { reads: true });
  const balances = useAction(() => shareBalances(businessId), { reads: true });
  return (
    <>
      <Button
        kind="secondary"
        icon="share-social-outline"
        label="Share sales register"
        busy={register.busy}
        onPress={register.run}
      />
      <Button
        kind="secondary"
        icon="share-social-outline"
        label="Share party balances"
        busy={balances.busy}
        onPress={balances.run}
      />
    </>
  );
}
