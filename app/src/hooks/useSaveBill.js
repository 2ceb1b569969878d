import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  attempt,
  checkBill,
  draftInvoice,
  invalidInput,
  requireBuyerAndPayment,
} from '@wholesale/rules';
import { haptics } from '../services/haptics';
import { BOOKS_KEY } from '../services/offlineCache';
import { clock } from '../stores/api';
import { bill, paymentModeOf, repriceBill, requestOfBill } from '../stores/bill';
import { isOnline } from '../stores/connection';
import { confirm, tell, toast } from '../stores/feedback';
import { idIsTaken } from '../sync/pendingOp';
import { askAboutRefusal, hasWayPast } from './askAboutRefusal';
import { currentBooks } from './books';
import { businessQuery } from './business';
import { releaseDraft, submitFromForm } from './pending';
import { useAction } from './useAction';
import { useMember } from './useMember';

const FRESH_FIGURES_WAIT_MS = 2000;
const COUNTER_SCREENS = ['NewBill', 'Checkout', 'ChooseCustomer'];

const isAtCounter = (navigation) =>
  COUNTER_SCREENS.includes(navigation.getState().routes.at(-1).name);

/** The queue's entry for the typed bill, after the backend's own checks on the cached figures. */
function checkedEntry({ queryClient, member }, { askOwner, confirmed }) {
  const { businessId, role } = member;
  const today = clock.today();
  const typed = bill.getState();
  const request = { ...requestOfBill(typed, today), confirm: askOwner ? undefined : confirmed };
  const books = currentBooks(queryClient, businessId);

  const party = request.partyId ? books.partiesById.get(request.partyId) : null;
  if (party === undefined) throw invalidInput('Choose the customer again.');
  const gone = typed.lines.find((line) => !books.productsById.has(line.productId));
  if (gone)
    throw invalidInput(`${gone.name} is no longer in the catalogue. Remove it from the bill.`);

  const business = queryClient.getQueryData(businessQuery.queryKey);
  const sale = { bill: request, business, party, products: books.productsById, today, role };
  const draft = askOwner ? draftInvoice(sale) : checkBill(sale);
  // The owner can overrule a warning, but cannot name the buyer or change the payment.
  if (askOwner) requireBuyerAndPayment(draft);
  // What a customer handed over stays that amount, even if the bill is repriced later.
  const payment = party ? draft.payment : request.payment;
  const payload = { ...request, payment, expectedTotal: draft.total };
  return { businessId, kind: askOwner ? 'ask_owner' : 'bill', payload, draft };
}

function refreshFigures(queryClient) {
  const refreshing = [BOOKS_KEY, businessQuery.queryKey].map((queryKey) =>
    queryClient.refetchQueries({ queryKey }),
  );
  const timeUp = new Promise((resolve) => setTimeout(resolve, FRESH_FIGURES_WAIT_MS));
  return Promise.race([Promise.all(refreshing), timeUp]);
}

/** Gives the refusal, or nothing once the bill is issued, with the owner or safely queued. */
async function trySave(context, decision) {
  const check = () => attempt(() => checkedEntry(context, decision));
  bill.setSaving(true);
  try {
    // Figures a few seconds old must not stop a bill that the server would take.
    if (check().refusal && isOnline()) await refreshFigures(context.queryClient);
    const { value: entry, refusal } = check();
    if (refusal) return refusal;
    const isOnForm = () => isAtCounter(context.navigation);
    const op = await submitFromForm(entry, {
      isOnForm,
      onStored: bill.forgetStoredCopy,
      onRefused: bill.persist,
    });
    if (!op.refusal || !(op.released || isOnForm())) return undefined;
    await refreshFigures(context.queryClient);
    return op.refusal;
  } finally {
    bill.setSaving(false);
  }
}

function leaveCounter(navigation, name, id) {
  bill.start();
  if (!isAtCounter(navigation)) {
    // Told nothing, a clerk would type it again.
    const open = () => navigation.navigate(name, { id });
    return toast('The bill is saved.', { label: 'Open', onPress: open });
  }
  navigation.reset({
    index: 1,
    routes: [navigation.getState().routes[0], { name, params: { id } }],
  });
}

/** The id never changes: the user is shown what the server holds under it. */
async function showFirstSave(navigation, { message, details }) {
  const { id } = bill.getState();
  if (!(await confirm({ title: 'Already saved', message, label: 'Open it' }))) return;
  await releaseDraft(id);
  leaveCounter(navigation, details.invoiceId ? 'Invoice' : 'WaitingBill', id);
}

async function askForMending(navigation, { code, message }) {
  if (code !== 'buyer_details_required') {
    navigation.navigate('Checkout');
    return tell('Check the bill', message);
  }
  if (bill.getState().partyId) {
    navigation.navigate('Checkout');
    return toast(message);
  }
  const names = await confirm({
    title: 'Who is the buyer?',
    message,
    label: 'Choose or add customer',
  });
  if (!names) return;
  // Naming the buyer of a paid sale must not turn it into credit.
  bill.change({ paymentMode: paymentModeOf(bill.getState()), paidAmount: '' });
  navigation.navigate('ChooseCustomer');
}

async function saveBill(context) {
  const { navigation, member } = context;
  // Both of the counter's screens have a Save button.
  if (bill.getState().saving) return;
  const decision = { askOwner: false, confirmed: [] };
  for (;;) {
    const refusal = await trySave(context, decision);
    if (!refusal) break;
    haptics.warning();
    if (idIsTaken(refusal)) return showFirstSave(navigation, refusal);
    if (!hasWayPast(refusal)) return askForMending(navigation, refusal);

    const choice = await askAboutRefusal(refusal, member.can('approveBill'));
    if (!choice) return;
    if (choice.currentPrices) repriceBill(refusal.details.lines);
    if (choice.dateToday) bill.change({ date: null });
    if (choice.confirm) decision.confirmed = [...decision.confirmed, ...choice.confirm];
    decision.askOwner = Boolean(choice.askOwner);
  }
  haptics.success();
  leaveCounter(navigation, 'Invoice', bill.getState().id);
}

/** Saves the bill being typed, by one path online and offline. */
export function useSaveBill() {
  const context = {
    navigation: useNavigation(),
    queryClient: useQueryClient(),
    member: useMember(),
  };
  // The queue tells the cache when a bill lands.
  return useAction(() => saveBill(context), { reads: true });
}
