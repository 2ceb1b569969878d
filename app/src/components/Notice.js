import { StyleSheet, View } from 'react-native';
import { layout, radius, space, tints, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { good: 'checkmark-circle', warn: 'warning', bad: 'alert-circle' };

export const Notice = ({ tone = 'accent', title, message }) => (
  <View
    role={tone === 'bad' ? 'alert' : undefined}
    style={[layout.rowTop, styles.notice, tints[tone]]}
  >
    <Icon name={ICONS[tone] ?? 'information-circle'} size={20} color={tones[tone].text} />
    <View style={layout.grow}>
      {title && (
        <Text kind="strong" tone={tone}>
          {title}
        </Text>
      )}
      {message && <Text tone={tone}>{message}</Text>}
    </View>
  </View>
);

/** One quiet line under a header. */
export const Strip = ({ tone = 'neutral', children }) => (
  <View style={[styles.strip, tints[tone]]}>
    <Text kind="caption" tone={tone} figures>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
