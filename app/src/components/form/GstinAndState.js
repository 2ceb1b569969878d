import { formatState, STATE_NAMES, stateOfGstin } from '@wholesale/rules';
import { useFormContext } from 'react-hook-form';
import { PickerField, TextField } from './fields';

const STATES = [...STATE_NAMES.keys()]
  .map((value) => ({ value, label: formatState(value) }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));

/** Typing a GSTIN chooses its state. */
export function GstinAndState() {
  const { setValue } = useFormContext();
  function followGstin(typed) {
    const stateCode = stateOfGstin(typed.replace(/\s/g, ''));
    if (STATE_NAMES.has(stateCode)) setValue('stateCode', stateCode, { shouldDirty: true });
  }
  return (
    <>
      <TextField
        name="gstin"
        label="GSTIN"
        optional
        keys="code"
        placeholder="e.g. 27ABCDE1234F1Z0"
        onTyped={followGstin}
      />
      <PickerField name="stateCode" label="State" options={STATES} />
    </>
  );
}
