// Each tour opens every screen that one kind of user can reach, and calls `stop(name)` on it. None
// depends on what another one saves.
import { setUpBusiness, starting } from '../support/steps.js';
import { LONG_CUSTOMER, LONG_PRODUCT } from './stage.js';

function guide(phone, stop) {
  const open = async (control, name) => {
    await phone.tap(control);
    await stop(name);
  };
  /** Opens a screen, does what is `inside` it, and comes back. */
  const visit = async (control, name, inside) => {
    await open(control, name);
    await inside?.();
    await phone.tap('Back');
  };
  return { open, visit };
}

async function newcomer(phone, stop, { world, inviteCode }) {
  const { open, visit } = guide(phone, stop);
  await stop('sign-in');
  await world.signIn(phone, 'new@example.com', () => stop('code'));
  await phone.sees('Welcome');
  await stop('role');
  await visit(/^Join a wholesaler/, 'join', async () => {
    await phone.fill('Invite code', inviteCode);
    await phone.fill('Your name or shop name', 'New Clerk');
    await open('Continue', 'join-question');
    await phone.tap('Go back');
  });
  await open(/^Start a business/, 'setup');
  await open('Start billing', 'setup-errors');
  await setUpBusiness(phone);
  await stop('empty-dashboard');
  await visit('New bill', 'empty-bill');
  await visit('Products', 'empty-products', () => visit('Add product', 'new-product'));
  await visit('Parties', 'empty-parties', () => visit('Add customer', 'new-customer'));
  await open('Bills', 'empty-bills');
  await open('Orders', 'empty-orders');
}

async function counter(phone, stop) {
  const { open } = guide(phone, stop);
  await open('New bill', 'new-bill');
  await open('Customer: Walk-in', 'choose-customer');
  await phone.tap(starting(LONG_CUSTOMER));
  await phone.tap(/^Annam Assam Tea/);
  await phone.tap(starting(LONG_PRODUCT));
  await phone.page.keyboard.type('750.5');
  await stop('quantity');
  await open('Review', 'review');
  await open('UPI', 'payment');
  await phone.fill('Amount paid ₹', '1,000');
  await open('Save', 'over-limit');
  await phone.tap('Go back');
  await phone.tap('Back');
  await phone.tap('Back');
}

async function owner(phone, stop) {
  const { open, visit } = guide(phone, stop);
  await stop('dashboard');
  await counter(phone, stop);
  await visit(/^1 bill/, 'decisions', () =>
    visit(starting(LONG_CUSTOMER), 'waiting-bill', () => visit('Decline', 'decline')),
  );
  await open('Bills', 'bills');
  await visit(new RegExp(`^${LONG_CUSTOMER} SW/`), 'invoice', async () => {
    await phone.control('Cancel invoice').scrollIntoViewIfNeeded();
    await stop('invoice-end');
    await visit('Cancel invoice', 'cancel');
  });
  await open('Dates', 'bills-dates');

  await open(/Orders alert/, 'orders');
  await visit(/Order 4/, 'order', () => visit('Reject', 'reject'));
  await phone.tap('Accepted');
  await visit(/Order 2/, 'accepted-order', () => visit('Convert to invoice', 'convert'));

  await open(/More alert/, 'more');
  await visit(/^Products/, 'products', () =>
    visit(starting(LONG_PRODUCT), 'product', async () => {
      await visit('Edit product', 'edit-product');
      await visit('Stock movement', 'stock-movement');
    }),
  );
  await visit('Categories', 'categories', () => visit(/^Grains/, 'category'));
  await visit('Parties', 'parties', async () => {
    await visit(starting(LONG_CUSTOMER), 'ledger', async () => {
      await visit('Record payment', 'record-payment');
      await visit('Edit customer', 'edit-customer');
    });
    await open('Suppliers', 'suppliers');
  });
  await visit('Reports', 'sales-report', async () => {
    await open('GST', 'gst-report');
    await open('Top products', 'top-products');
    await open('Stock value', 'stock-value');
    await open('For accountant', 'exports');
  });
  await visit(/^Members/, 'members', () => visit('Approve', 'approve-retailer'));
  await visit('Switch business', 'businesses');
  await visit('Settings', 'settings', async () => {
    await visit(/^Business profile/, 'profile');
    await visit(/^Invoice settings/, 'invoice-settings');
    await visit('Request account deletion', 'deletion');
  });
}

async function staff(phone, stop) {
  const { open, visit } = guide(phone, stop);
  await stop('dashboard');
  await open(/More alert/, 'more');
  await open('Bills', 'bills');
  await visit(/Waiting for owner/, 'waiting-bill');
  await phone.setOffline(true);
  await phone.tap('New bill');
  await phone.tap(/^Annam Assam Tea/);
  await visit('Save', 'draft');
  await stop('bills-offline');
  await phone.tap('Home');
  await counter(phone, stop);
}

async function retailer(phone, stop) {
  const { open, visit } = guide(phone, stop);
  await stop('catalogue');
  await phone.tap(/^Annam Assam Tea/);
  await open(starting(LONG_PRODUCT), 'quantity');
  await visit('View cart', 'cart');
  await open('Orders', 'orders');
  await visit(/^Order 4/, 'order');
  await open('Account', 'account');
  await visit('My invoices', 'invoices', () => visit(/^SW\//, 'invoice'));
  await visit('My ledger', 'ledger');
  await visit('Settings', 'settings');
}

export const TOURS = { newcomer, owner, staff, retailer };

/** Takes one role's tour on a new phone. `onStop(phone, name)` is called once a screen is at rest. */
export async function takeTour({ world, stage, role, viewport }, onStop) {
  const phone = await world.phone(stage.contacts[role], { viewport });
  async function stop(name) {
    await phone.rest();
    await onStop(phone, name);
  }
  await TOURS[role](phone, stop, { world, ...stage });
  await phone.close();
}
