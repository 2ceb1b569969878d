import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../styles/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { OfflineStrip, SlowSpinner } from './SyncStatus';
import { Text } from './Text';

/** The frame of every screen. Its content shrinks for the keyboard, so a footer stays above that. */
export function Screen({ title, actions, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // A tab has no way back, and its bar already clears the home indicator.
  const { type, routes } = navigation.getState();
  const inTabs = type === 'tab';
  const hasBack = !inTabs && routes.length > 1;
  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, edges, { paddingTop: insets.top }]}>
      <View style={[layout.row, styles.header, hasBack && styles.headerWithBack]}>
        {hasBack && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
        <Text
          kind="title"
          role="heading"
          numberOfLines={1}
          style={[layout.grow, hasBack && styles.innerTitle]}
        >
          {title}
        </Text>
        <SlowSpinner />
        {actions}
      </View>
      <OfflineStrip />
      <AboveKeyboard style={styles.page}>{children}</AboveKeyboard>
    </View>
  );
}

/** Search and filters, continuing the header. */
export const Toolbar = ({ children }) => <View style={styles.toolbar}>{children}</View>;

export const Inset = ({ children }) => <View style={[layout.row, styles.inset]}>{children}</View>;

/** Stacked cards that scroll. */
export const Body = ({ children, refreshControl }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    refreshControl={refreshControl}
    tabIndex={0}
    contentContainerStyle={[layout.readable, styles.body]}
  >
    {children}
  </ScrollView>
);

export const Footer = ({ children }) => (
  <View style={styles.footer}>
    <View style={[layout.readable, styles.footerContent]}>{children}</View>
  </View>
);

export const ButtonRow = ({ children }) => <View style={layout.wrap}>{children}</View>;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  header: { minHeight: 56, paddingLeft: space.lg, paddingRight: space.sm },
  headerWithBack: { paddingLeft: space.xs, gap: space.xs },
  innerTitle: { fontSize: 20 },
  page: { flex: 1, backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.border },
  toolbar: {
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  body: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});
