import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Text } from '../Text';

export const Problem = ({ children }) => (
  <Text kind="caption" tone="bad" role="alert">
    {children}
  </Text>
);

/** An input with its label above, and its error or hint below. */
export const Labelled = ({ label, optional, hint, error, children }) => (
  <View style={styles.field}>
    <Text kind="label">
      {label}
      {optional && <Text kind="caption"> (optional)</Text>}
    </Text>
    {children}
    {error ? <Problem>{error}</Problem> : hint && <Text kind="caption">{hint}</Text>}
  </View>
);

const styles = StyleSheet.create({ field: { gap: space.xs } });
