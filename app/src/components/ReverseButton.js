import { View } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useMember } from '../hooks/useMember';
import { confirm } from '../stores/feedback';
import { layout } from '../styles/theme';
import { Button } from './Button';

const EFFECTS = {
  payment: 'The balance goes',
  purchase: "The stock and the supplier's balance go",
};

/** For the owner only. `what` is "payment" or "purchase". */
export function ReverseButton({ what, reverse }) {
  const { run, busy } = useAction(async () => {
    const message = `${EFFECTS[what]} back by a new entry. The wrong entry stays in the record.`;
    if (
      await confirm({
        title: `Reverse this ${what}?`,
        message,
        label: `Reverse ${what}`,
        danger: true,
      })
    )
      await reverse();
  });
  return (
    useMember().can('reverseEntry') && (
      <View style={layout.end}>
        <Button kind="quiet" icon="arrow-undo-outline" label="Reverse" busy={busy} onPress={run} />
      </View>
    )
  );
}
