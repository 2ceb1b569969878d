import { StyleSheet, View } from 'react-native';
import { radius, space, tints } from '../styles/theme';
import { Text } from './Text';

export const Badge = ({ label, tone = 'neutral' }) => (
  <View style={[styles.badge, tints[tone]]}>
    <Text kind="label" tone={tone} figures numberOfLines={1} style={styles.text}>
      {label}
    </Text>
  </View>
);

export const AVAILABILITY = {
  in_stock: { label: 'In stock', tone: 'good' },
  low: { label: 'Low', tone: 'warn' },
  out: { label: 'Out', tone: 'bad' },
};

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    flexShrink: 1,
  },
  text: { fontSize: 12, lineHeight: 16 },
});
