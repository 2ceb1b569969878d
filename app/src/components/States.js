import { Refusal } from '@wholesale/rules';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, layout, radius, space } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

export const Loading = () => (
  <View style={[layout.centred, styles.state]}>
    <ActivityIndicator size="large" aria-label="Loading" />
  </View>
);

/** `action` is a button's props. */
export const Empty = ({ icon, title, message, action }) => (
  <View style={[layout.centred, styles.state]}>
    <View style={[layout.centred, styles.disc]}>
      <Icon name={icon} size={32} color={colors.accent} />
    </View>
    <Heading style={styles.text}>{title}</Heading>
    {message && <Text style={[styles.text, styles.message]}>{message}</Text>}
    {action && (
      <View style={styles.action}>
        <Button {...action} />
      </View>
    )}
  </View>
);

export const NoMatch = ({ message = 'Try fewer letters, or another filter.' }) => (
  <Empty icon="search" title="Nothing matches" message={message} />
);

export const Failed = ({ error, retry }) => (
  <Empty
    icon={error instanceof Refusal ? 'alert-circle-outline' : 'cloud-offline-outline'}
    title="This could not be loaded"
    message={error.message}
    action={{ label: 'Try again', onPress: retry }}
  />
);

/**
 * Calls `children` once every query has data. Cached data wins over an error, and what a poll changes
 * besides data is never read here, so a poll with no news redraws nothing.
 */
export function Loaded({ queries, children }) {
  const missing = queries.filter((query) => query.data === undefined);
  if (missing.length === 0) return children();
  const failed = missing.find((query) => query.error);
  if (!failed) return <Loading />;
  return <Failed error={failed.error} retry={() => missing.forEach((query) => query.refetch())} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: space.xl, gap: space.md },
  disc: { width: 64, height: 64, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  text: { textAlign: 'center', maxWidth: 320 },
  action: { minWidth: 200 },
  message: { color: colors.muted },
});
