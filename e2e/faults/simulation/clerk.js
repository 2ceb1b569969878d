import { attempt, checkBill, CONFIRMATIONS, draftInvoice } from '@wholesale/rules';
import { StorageFailure } from '../../../app/src/sync/opStorage.js';
import { idIsTaken, isBill } from '../../../app/src/sync/pendingOp.js';
import { submit } from '../../../app/src/sync/submit.js';
import { withPending } from '../../../app/src/sync/withPending.js';
import { tolerate } from './phone.js';

const WAIT_MS = 4000;

const confirmable = (refusal) =>
  (refusal?.details?.warnings ?? [])
    .map(({ kind }) => kind)
    .filter((kind) => CONFIRMATIONS.includes(kind));

/** What the person holding a phone can do, with the app as it is running now. */
export function clerkAt(world, phone) {
  const { random, register, business } = world;
  const { app, role } = phone;
  const { session } = app;
  const { outbox } = session;
  const figures = () => withPending(session.cache.books, session.ops);
  const submitAs = (kind, payload, draft, form) =>
    submit(outbox, { businessId: business.id, kind, payload, draft }, { waitMs: WAIT_MS, ...form });

  function setForm(form) {
    app.form = form;
    const { storage } = app;
    return form ? storage.setItem('form', JSON.stringify(form)) : storage.removeItem('form');
  }
  const changeForm = (form) => setForm(form).catch(() => {});

  function someLines() {
    const { products } = figures();
    return Array.from({ length: random.int(1, 3) }, () => ({
      productId: random.pick(products).id,
      qty: String(random.int(1, 6)),
      discountPct: random.pick([0, 0, 2.5]),
    }));
  }

  /** Save's checks on the phone's figures. Gives nothing if they stop the bill. */
  function entryFor({ id, partyId, date, lines, payment }, serverRefusal) {
    const shown = figures();
    const products = new Map(shown.products.map((product) => [product.id, product]));
    const party = shown.parties.find((candidate) => candidate.id === partyId);
    const today = app.clock.today();
    const priced = lines.map((line) => {
      const { wholesalePrice, gstRate } = products.get(line.productId);
      return { ...line, unitPrice: wholesalePrice, gstRate };
    });
    const bill = { id, partyId: party?.id, date: date ?? today, lines: priced };
    if (party) bill.payment = payment;
    const sale = { bill, business, party, products, today, role };
    const draft = draftInvoice(sale);
    bill.expectedTotal = draft.total;

    const warned = [attempt(() => checkBill(sale)).refusal, serverRefusal].flatMap(confirmable);
    if (role === 'owner' && warned.length > 0) bill.confirm = [...new Set(warned)];
    const { refusal } = attempt(() => checkBill(sale));
    if (!refusal) return { kind: 'bill', payload: bill, draft };
    return role === 'staff' && { kind: 'ask_owner', payload: bill, draft };
  }

  async function showEarlier(id) {
    world.note('shown an earlier version', phone.name, id);
    register.shownEarlier(id);
    await outbox.release(id).catch(tolerate);
  }

  /** `form` is the bill as typed, when it is saved from the New bill screen. */
  async function save({ kind, payload, draft }, form) {
    const { id } = payload;
    const staysOnForm = random.chance(85);
    const tap = () =>
      submitAs(kind, payload, draft, {
        isOnForm: () => staysOnForm,
        async onStored() {
          register.stored(payload);
          if (form) await setForm(null);
        },
        async onRefused() {
          await setForm(form ?? payload);
          world.note('refused back to the form', phone.name, id);
          if (form) register.backInForm(id);
        },
      });
    async function secondTap() {
      world.note('double tap', phone.name, id);
      await new Promise((resolve) => app.timers.setTimeout(resolve, random.int(0, 400)));
      return tap();
    }

    world.log(phone.name, 'saves', kind, id, payload.date, payload.expectedTotal);
    register.tapped(phone, payload);
    const taps = await Promise.allSettled([tap(), ...(random.chance(15) ? [secondTap()] : [])]);
    for (const { reason } of taps) if (reason && !(reason instanceof StorageFailure)) throw reason;
    if (taps.every(({ reason }) => reason)) {
      world.note('told that the save failed', phone.name, id);
      register.notStored(payload);
    }
    if (taps.some(({ value }) => idIsTaken(value?.refusal))) {
      await showEarlier(id);
      if (form) await changeForm(null);
    }
  }

  async function saveForm(form) {
    await changeForm(form);
    const entry = session.cache && entryFor(form);
    if (entry) await save(entry, form);
  }

  function newBill() {
    const partyId = random.chance(75) ? random.pick(figures().parties).id : undefined;
    const payment = random.pick([undefined, { mode: 'upi' }, { mode: 'cash', amount: '10.00' }]);
    return saveForm({ id: world.newId(), partyId, lines: someLines(), payment });
  }

  /** A bill that is still in the form, after a refusal, a failed save or a kill. */
  function finishForm() {
    if (random.chance(20)) return changeForm(null);
    return saveForm(random.chance(50) ? app.form : { ...app.form, lines: someLines() });
  }

  const saveCustomer = (payload) =>
    submitAs('customer', payload, undefined, { isOnForm: () => false }).catch(tolerate);

  async function addCustomer() {
    const id = world.newId();
    // The backend refuses a customer who has the business's own GSTIN.
    const gstin = random.chance(40) ? business.gstin : undefined;
    const customer = { id, kind: 'customer', name: id, stateCode: '27', address: 'Pune', gstin };
    world.log(phone.name, 'adds customer', id);
    await saveCustomer(customer);
    if (session.cache && !app.form)
      await saveForm({ id: world.newId(), partyId: id, lines: someLines() });
  }

  function fix({ payload, refusal }) {
    const entry = entryFor(
      {
        ...payload,
        partyId: random.chance(80) ? payload.partyId : undefined,
        date: refusal.details?.field === 'date' ? undefined : payload.date,
        lines: random.chance(50) ? payload.lines : someLines(),
      },
      refusal,
    );
    if (!entry) return undefined;
    world.note('draft fixed', phone.name, payload.id);
    return save(entry);
  }

  function dealWith(op) {
    const { id, payload, draft, refusal } = op;
    if (!isBill(op)) {
      world.note('customer fixed', phone.name, id);
      return saveCustomer({ ...payload, gstin: undefined });
    }
    if (idIsTaken(refusal)) return showEarlier(id);
    if (session.cache && random.chance(60)) return fix(op);
    return save({
      kind: role === 'owner' ? 'discard' : 'ask_owner',
      payload: { ...payload },
      draft,
    });
  }

  async function withdraw() {
    const { items } = await session.request({ path: '/waiting-bills?status=waiting' });
    if (items.length === 0) return;
    const path = `/waiting-bills/${random.pick(items).id}/withdraw`;
    await session.request({ method: 'POST', path });
  }

  function work() {
    if (!session.cache) return undefined;
    const refused = session.ops.filter((op) => op.refusal);
    if (app.form) return finishForm();
    if (refused.length > 0 && random.chance(40)) return dealWith(random.pick(refused));
    if (role === 'staff' && random.chance(6)) return withdraw().catch(tolerate);
    return random.chance(15) ? addCustomer() : newBill();
  }

  return { work, dealWith };
}
