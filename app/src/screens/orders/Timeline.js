import { formatMoment, OPEN_ORDER_STATUSES } from '@wholesale/rules';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { capitalised, Text } from '../../components/Text';
import { colors, layout, tones } from '../../styles/theme';

const USUAL_PATH = [...OPEN_ORDER_STATUSES, 'delivered'];

/** The steps taken and, unless the order has ended otherwise, those still to come. */
export function Timeline({ order: { status: now, timeline } }) {
  const ahead = USUAL_PATH.includes(now) ? USUAL_PATH.slice(USUAL_PATH.indexOf(now) + 1) : [];
  return [...timeline, ...ahead.map((status) => ({ status }))].map(({ status, at }) => {
    const [icon, tone] = USUAL_PATH.includes(status)
      ? ['checkmark-circle', tones.good]
      : ['close-circle', tones.bad];
    return (
      <View key={status} style={layout.wrap}>
        <Icon name={at ? icon : 'ellipse-outline'} color={at ? tone.solid : colors.inputBorder} />
        <Text kind={at ? 'strong' : 'caption'} style={{ flexGrow: 1 }}>
          {capitalised(status)}
        </Text>
        {at && <Text kind="caption">{formatMoment(at)}</Text>}
      </View>
    );
  });
}
