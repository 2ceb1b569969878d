import { Platform, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, layout, radius, size, space } from '../../styles/theme';
import { Labelled } from './Labelled';

const KEYBOARDS = {
  words: { autoCapitalize: 'words' },
  lines: { multiline: true, numberOfLines: 3 },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  // Android's number pad has a minus key, and iOS's lacks one.
  signed: { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }) },
  digits: { inputMode: 'numeric' },
};

/** `keys` chooses the keyboard, and `beside` sits at the input's right. */
export const Input = ({ label, optional, hint, error, keys, beside, ...input }) => (
  <Labelled label={label} optional={optional} hint={hint} error={error}>
    <View style={layout.row}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        placeholderTextColor={colors.muted}
        outlineStyle={styles.outline}
        style={[layout.grow, styles.input, keys === 'lines' ? styles.lines : styles.line]}
        contentStyle={keys === 'lines' && styles.linesContent}
        {...KEYBOARDS[keys]}
        {...input}
      />
      {beside}
    </View>
  </Labelled>
);

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card },
  line: { height: size.input },
  lines: { minHeight: 2 * size.input - space.sm },
  linesContent: { paddingTop: space.md, paddingBottom: space.md },
  outline: { borderRadius: radius.input },
});
