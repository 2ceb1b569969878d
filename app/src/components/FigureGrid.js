import { StyleSheet, View } from 'react-native';
import { layout, space } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HALF_GAP = space.md / 2;

export function FigureCard({ label, value, note, tone = 'accent', onPress }) {
  const Frame = onPress ? Touchable : View;
  return (
    <View style={styles.cell}>
      <Frame onPress={onPress} style={[layout.card, styles.card]}>
        <Text kind="caption">{label}</Text>
        <Text kind="title" tone={tone} figures style={styles.figure}>
          {value}
        </Text>
        {note && <Text kind="caption">{note}</Text>}
      </Frame>
    </View>
  );
}

export const FigureGrid = ({ children }) => <View style={styles.grid}>{children}</View>;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  // It widens for a figure that does not fit, and its neighbour moves down.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: HALF_GAP },
  card: { flexGrow: 1, padding: space.md, gap: 2 },
  figure: { fontSize: 18 },
});
