import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@wholesale/rules';
import { billOf, freshContact, openShop, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, outcome, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

const stranger = () => backend.signIn(freshContact('stranger'));
const join = (client, code) => client.post('/join', { code, name: 'Asha' });
const UNUSABLE = ['404 not_found', /wrong, used or expired/];
const NO_MEMBER = ['403 no_membership', /not an active member/];

test('a retailer joins by code, and sees the catalogue only once approved', async () => {
  const { owner } = await openStockedShop(backend);
  const { code } = await owner.post('/invites', { role: 'retailer' });
  const asha = await backend.signIn('+919000000001');
  const invite = await asha.get(`/invites/${code.toLowerCase()}`);
  assert.deepEqual(invite, { businessName: 'Bharat Bulk', role: 'retailer' });

  const { id } = await join(asha, `${code.slice(0, 4)} ${code.slice(4)}`);
  await assertRefused(asha.get('/products'), ...NO_MEMBER);
  const listed = (await owner.all('/members')).find((member) => member.id === id);
  assertHas(listed, { status: 'pending', contact: asha.contact, suggestedPartyId: null });

  const [{ partyId }] = await atOnce(2, () => owner.post(`/members/${id}/approve`));
  assert.equal((await asha.all('/products')).length, 1);
  assertHas(await owner.all('/parties'), [
    { id: partyId, phone: asha.contact, stateCode: '27', linkedRetailer: { name: 'Asha' } },
    { name: 'Ganesh Kirana', linkedRetailer: null },
  ]);
});

test('an invite works for one person, even in a race, and they may retry', async () => {
  const { owner } = await openShop(backend);
  const { code } = await owner.post('/invites', { role: 'staff' });
  const rivals = await atOnce(4, stranger);
  const replies = await atOnce(4, (i) => rivals[i].send('POST', '/join', { code, name: 'Asha' }));
  assert.deepEqual(replies.map(outcome).sort(), ['200', ...Array(3).fill('404 not_found')]);

  const winner = replies.findIndex(({ status }) => status === 200);
  assert.deepEqual(await join(rivals[winner], code), replies[winner].body);
  assert.deepEqual(await owner.all('/invites'), []);
});

test('a used code neither undoes a change of role nor survives being turned down', async () => {
  const { owner } = await openShop(backend);
  const { code } = await owner.post('/invites', { role: 'staff' });
  const asha = await stranger();
  const { id } = await join(asha, code);
  await owner.patch(`/members/${id}`, { role: 'retailer' });
  assertHas(await join(asha, code), { role: 'retailer' });
  await owner.delete(`/members/${id}`);
  await assertRefused(join(asha, code), ...UNUSABLE);
});

test('an invite lasts 7 days, and is not spent on someone who already belongs', async () => {
  const { owner } = await openShop(backend);
  const { code } = await owner.post('/invites', { role: 'staff' });
  await assertRefused(join(owner, code), '409 already_member', /already belong/);
  const asha = await stranger();
  backend.advance(7 * DAY_MS - 1);
  await asha.get(`/invites/${code}`);
  backend.advance(1);
  await assertRefused(join(asha, code), ...UNUSABLE);
});

test('a user may miss 10 codes an hour, and hits do not count', async () => {
  const { owner } = await openShop(backend);
  const { code } = await owner.post('/invites', { role: 'staff' });
  const asha = await stranger();
  for (let miss = 0; miss < 10; miss += 1) {
    await asha.get(`/invites/${code}`);
    await assertRefused(asha.get('/invites/00000000'), ...UNUSABLE);
  }
  await assertRefused(join(asha, code), '429 too_many_requests', /Too many wrong invite codes/);
  backend.advance(DAY_MS / 24);
  await join(asha, code);
});

test('approval suggests the customer with that phone, who can have one retailer', async () => {
  const shop = await openStockedShop(backend, { customer: { phone: '90000 00002' } });
  const { member } = await shop.applicant('retailer', '+919000000002');
  const listed = (await shop.owner.all('/members')).find(({ id }) => id === member.id);
  assert.equal(listed.suggestedPartyId, shop.customer.id);

  const link = ({ id }) => shop.admit('retailer', { partyId: id });
  await link(shop.customer);
  await assertRefused(link(shop.customer), '409 conflict', /already linked to another retailer/);
  await assertRefused(link(await shop.addSupplier()), '422 invalid_input', /is a supplier/);
});

test('a change of role holds at once, and a retailer gets their own customer back', async () => {
  const { owner, product, admit } = await openStockedShop(backend);
  const asha = await admit('retailer');
  const makeHer = (role) => owner.patch(`/members/${asha.member.id}`, { role });
  assertHas(await makeHer('staff'), { role: 'staff', partyId: null });
  await asha.post('/invoices', billOf(product, 1));

  assertHas(await makeHer('retailer'), { partyId: asha.member.partyId });
  assert.deepEqual(await asha.all('/invoices'), []);
  await assertRefused(makeHer('owner'), '422 invalid_input', /staff, retailer/);
});

test('a removed member sees nothing, and returns only by a new invite', async () => {
  const { owner, admit } = await openShop(backend);
  const asha = await admit('retailer');
  const { id, partyId } = asha.member;
  const { version } = await owner.get('/parties');
  await owner.delete(`/members/${id}`);

  await assertRefused(asha.get('/business'), ...NO_MEMBER);
  assertHas(await asha.get('/account'), { memberships: [] });
  assertHas((await owner.get(`/parties?since=${version}`)).items, [{ linkedRetailer: null }]);
  await assertRefused(owner.post(`/members/${id}/approve`), '409 conflict', /new invite/);
  const back = await admit('retailer', { contact: asha.contact, partyId });
  assertHas(back.member, { id, partyId, status: 'active' });
});

test('the owner cannot be removed or given another role', async () => {
  const { owner } = await openShop(backend);
  const [{ id }] = await owner.all('/members');
  for (const change of [owner.delete, owner.patch]) {
    await assertRefused(change(`/members/${id}`, { role: 'staff' }), '409 conflict', /The owner/);
  }
});
