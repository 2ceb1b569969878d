import { StyleSheet, View } from 'react-native';
import { colors, layout, size } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The whole row is the target. */
export const Toggle = ({ label, hint, value, onChange }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={[layout.row, styles.toggle]}
  >
    <View style={layout.grow}>
      <Text kind="strong">{label}</Text>
      {hint && <Text kind="caption">{hint}</Text>}
    </View>
    <Icon
      name={value ? 'checkbox' : 'square-outline'}
      size={28}
      color={value ? colors.accent : colors.muted}
    />
  </Touchable>
);

const styles = StyleSheet.create({ toggle: { minHeight: size.touch } });
