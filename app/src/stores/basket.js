import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_LINES } from '@wholesale/rules';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { lineFor, lineIn, steppedQty } from './basketLines';
import { toast } from './feedback';

const FORMAT = 1;

/**
 * Lines being put together, for a bill or an order, with the fields of `blankFields`. It is stored
 * after every edit, so it outlasts a kill. Its id is made when it is started, and kept until it is
 * saved.
 */
export function createBasket(name, blankFields) {
  const blank = () => ({ ...blankFields, id: randomUUID(), lines: [] });
  const useBasket = create(() => ({ ...blankFields, id: null, lines: [], saving: false }));
  const { getState, setState } = useBasket;
  let key = null;
  let warned = false;

  async function persist() {
    const { saving, ...typed } = getState();
    try {
      await AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, ...typed }));
      warned = false;
    } catch {
      if (!warned) toast(`This ${name} cannot be stored. Free some of the phone's storage.`);
      warned = true;
    }
  }

  /** Nothing changes while it is being saved, as the change would be lost. */
  function change(fields) {
    if (getState().saving) return toast(`That was not changed, as the ${name} was being saved.`);
    setState(fields);
    persist();
  }

  const lineOf = (productId) => lineIn(getState(), productId);

  function changeLine(productId, fields) {
    const edited = (line) => (line.productId === productId ? { ...line, ...fields } : line);
    change({ lines: getState().lines.map(edited) });
  }

  function insert(line, place = Infinity) {
    const { lines } = getState();
    if (lineOf(line.productId)) return;
    if (lines.length >= MAX_LINES) return toast(`A ${name} can have at most ${MAX_LINES} lines.`);
    change({ lines: [...lines.slice(0, place), line, ...lines.slice(place)] });
  }

  const add = (product) => insert(lineFor(product));

  function remove(productId) {
    const { id, lines } = getState();
    const line = lineOf(productId);
    change({ lines: lines.filter((other) => other !== line) });
    if (!line || lineOf(productId)) return;
    const undo = () => getState().id === id && insert(line, lines.indexOf(line));
    toast(`Removed ${line.name}.`, { label: 'Undo', onPress: undo });
  }

  const step = (productId, by) => changeLine(productId, { qty: steppedQty(lineOf(productId), by) });

  return {
    useBasket,
    getState,
    change,
    changeLine,
    add,
    step,
    persist,
    addOne: (product) => (lineOf(product.id) ? step(product.id, 1) : add(product)),
    remove,
    start: (fields) => change({ ...blank(), ...fields }),
    setSaving: (saving) => setState({ saving }),
    forgetStoredCopy: () => AsyncStorage.removeItem(key),

    /** `isSaved(id)` spots a basket that was saved just before a kill. */
    async open({ userId, businessId }, isSaved = () => false) {
      key = `${name}/${userId}/${businessId}`;
      const { format, ...typed } = JSON.parse(await AsyncStorage.getItem(key)) ?? {};
      const resumes = format === FORMAT && !isSaved(typed.id);
      setState({ ...blank(), ...(resumes && typed), saving: false });
    },
  };
}
