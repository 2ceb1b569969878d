// The inputs, each bound by `name` to the surrounding form.
import { Picker } from '@react-native-picker/picker';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, layout, size } from '../../styles/theme';
import { DateInput } from '../DateInput';
import { Tiles } from '../Tiles';
import { Input } from './Input';
import { Labelled } from './Labelled';
import { Toggle } from './Toggle';

function useField(name) {
  const { field, fieldState } = useController({ name });
  return { ...field, error: fieldState.error?.message };
}

export function TextField({ name, onTyped, ...props }) {
  const { ref, value, error, onChange, onBlur } = useField(name);
  function onChangeText(text) {
    onChange(text);
    onTyped?.(text);
  }
  return (
    <Input
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChangeText}
      onBlur={onBlur}
      {...props}
    />
  );
}

/** `options` are `{ value, label }`, with text values. */
export function PickerField({ name, label, hint, options, prompt = 'Choose…' }) {
  const { value, error, onChange } = useField(name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[layout.input, styles.frame, error && layout.invalid]}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {value === '' && <Picker.Item value="" label={prompt} />}
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}

export function TilesField({ name, label, hint, ...props }) {
  const { value, error, onChange } = useField(name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Tiles label={label} value={value} onChange={onChange} {...props} />
    </Labelled>
  );
}

export function ToggleField({ name, ...props }) {
  const { value, onChange } = useField(name);
  return <Toggle value={value} onChange={onChange} {...props} />;
}

export function DateField({ name, label }) {
  const { value, error, onChange } = useField(name);
  return <DateInput label={label} value={value} error={error} onChange={onChange} />;
}

/** Two fields side by side. */
export const Pair = ({ children: [first, second] }) => (
  <View style={layout.rowTop}>
    <View style={layout.grow}>{first}</View>
    <View style={layout.grow}>{second}</View>
  </View>
);

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  picker: {
    minHeight: size.input - 2,
    borderWidth: 0,
    backgroundColor: colors.clear,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  // iOS shows a wheel in place.
  wheel: { height: 120, fontSize: 16, color: colors.text },
});
