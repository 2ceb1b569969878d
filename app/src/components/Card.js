import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../styles/theme';
import { Heading, Text } from './Text';

export const Card = ({ title, children }) => (
  <View style={[layout.card, styles.card]}>
    {title && <Heading>{title}</Heading>}
    {children}
  </View>
);

/** A label with its figure at the right. */
export const Figure = ({ label, value, strong, tone }) => (
  <View style={layout.rowTop}>
    <Text kind={strong ? 'heading' : 'body'} style={[layout.grow, !strong && styles.muted]}>
      {label}
    </Text>
    <Text kind={strong ? 'heading' : 'body'} tone={tone} figures style={styles.value}>
      {value}
    </Text>
  </View>
);

export const Figures = ({ children }) => <View style={styles.figures}>{children}</View>;

export const Rule = () => <View style={styles.rule} />;

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
  figures: { gap: space.xs },
  muted: { color: colors.muted },
  value: { textAlign: 'right', maxWidth: '65%' },
  rule: { height: 1, backgroundColor: colors.border },
});
