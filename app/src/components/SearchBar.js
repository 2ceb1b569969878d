import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, fonts, layout, radius, size, space, tones } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Inset } from './Screen';

const Field = ({ search, ...input }) => (
  <TextInput value={useStore(search)} onChangeText={(text) => search.setState(text)} {...input} />
);

/** Shows its children only while there is text in `search` or, with `blank`, only while there is none. */
export function WhileSearch({ search, blank = false, children }) {
  const shown = useStore(search, (text) => (text === '') === blank);
  return <View style={!shown && layout.hidden}>{children}</View>;
}

/** `search` is the store of its text. `children` sit beside it, as a scan button does. */
export const SearchBar = ({ label, search, children, ...input }) => (
  <Inset>
    <View style={[layout.row, layout.grow, styles.pill]}>
      <Icon name="search" size={18} color={colors.muted} />
      <Field
        search={search}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={tones.neutral.text}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={80}
        returnKeyType="search"
        style={[layout.grow, styles.input]}
        {...input}
      />
      <WhileSearch search={search}>
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.muted}
          onPress={() => search.setState('')}
        />
      </WhileSearch>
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
