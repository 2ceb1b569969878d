import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, layout, radius, size, space, tones } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Inset } from './Screen';

/** `children` sit beside it, as a scan button does. */
export const SearchBar = ({ label, value, onChangeText, children, ...input }) => (
  <Inset>
    <View style={[layout.row, layout.grow, styles.pill]}>
      <Icon name="search" size={18} color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={tones.neutral.text}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={80}
        returnKeyType="search"
        style={[layout.grow, styles.input]}
        {...input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.muted}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
    {children}
  </Inset>
);

const styles = StyleSheet.create({
  pill: { paddingLeft: space.md, borderRadius: radius.pill, backgroundColor: colors.fill },
  input: {
    minHeight: size.touch,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
