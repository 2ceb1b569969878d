import { formatDate } from '@wholesale/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';
import { clock } from '../stores/api';
import { colors, layout } from '../styles/theme';
import { Labelled } from './form/Labelled';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOCALE = 'en-GB';

// The picker works in the phone's own zone, so only its day, month and year cross over.
const toPicked = (date) => new Date(`${date}T12:00:00`);
const fromPicked = (day) =>
  new Date(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate())).toISOString().slice(0, 10);

function Calendar({ label, value, onChange, onClose }) {
  useState(() => registerTranslation(LOCALE, enGB));
  const today = clock.today();
  function choose({ date }) {
    onClose();
    if (date) onChange(fromPicked(date));
  }
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={LOCALE}
      label={label}
      saveLabel="Done"
      startWeekOnMonday
      startYear={2017}
      endYear={Number(today.slice(0, 4))}
      date={toPicked(value || today)}
      validRange={{ endDate: toPicked(today) }}
      onChange={choose}
      onConfirm={choose}
      onDismiss={onClose}
      allowEditing={false}
    />
  );
}

/** A date up to today, picked from a calendar so that no spelling can be misread. */
export function DateInput({ label, value, onChange, error }) {
  const [open, setOpen] = useState(false);
  const shown = value ? formatDate(value) : 'Any date';
  return (
    <Labelled label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[layout.input, layout.row]}
      >
        <Text style={layout.grow}>{shown}</Text>
        <Icon name="calendar-outline" size={18} color={colors.muted} />
      </Touchable>
      {open && (
        <Calendar label={label} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </Labelled>
  );
}

/** Moving one end past the other takes that one along. */
export const DateRangeInput = ({ range: { from, to }, onChange }) => (
  <View style={[layout.rowTop, layout.grow]}>
    <View style={layout.grow}>
      <DateInput
        label="From"
        value={from}
        onChange={(date) => onChange({ from: date, to: to && to < date ? date : to })}
      />
    </View>
    <View style={layout.grow}>
      <DateInput
        label="To"
        value={to}
        onChange={(date) => onChange({ from: from > date ? date : from, to: date })}
      />
    </View>
  </View>
);
