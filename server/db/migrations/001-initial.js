// The same SQL runs on SQLite and PostgreSQL. Money is in paise, quantities in thousandths (milli),
// percentages in basis points (bps), moments in epoch milliseconds and dates in Indian time.
// `version` is the business's version at a row's last change, and `serial` at its creation.
import { sql } from 'kysely';

const ACCOUNTS = `
create table users (
  id text primary key,
  contact text not null unique,
  deletion_requested_at bigint
);
create table sessions (
  token_hash text primary key,
  user_id text not null references users,
  last_used_at bigint not null
);
create index sessions_by_user on sessions (user_id);
create table sign_in_codes (
  contact_hash text primary key,
  code_hash text not null,
  tries bigint not null,
  expires_at bigint not null
);
create table attempts (
  id text not null,
  key_hash text not null,
  expires_at bigint not null,
  primary key (id, key_hash)
);
create index attempts_by_key on attempts (key_hash, expires_at);
create table devices (
  user_id text not null references users,
  push_token text not null,
  platform text not null,
  primary key (user_id, push_token)
);`;

const BUSINESSES = `
create table businesses (
  id text primary key,
  name text not null,
  gstin text,
  state_code text not null,
  address text not null,
  invoice_prefix text not null,
  charges_gst smallint not null,
  gst_rates text not null,
  bank_details text,
  upi_id text,
  terms text,
  low_stock_alerts smallint not null,
  version bigint not null default 0,
  restored_version bigint not null default 0,
  created_at bigint not null,
  closed_at bigint
);
create table members (
  business_id text not null references businesses,
  id text not null,
  user_id text not null references users,
  name text,
  role text not null,
  status text not null,
  party_id text,
  joined_at bigint not null,
  billing_ended_at bigint,
  version bigint not null,
  primary key (business_id, id),
  unique (user_id, business_id)
);
create index members_by_party on members (business_id, party_id);
create index members_by_status on members (business_id, status, version);
create table invites (
  code text primary key,
  business_id text not null references businesses,
  role text not null,
  expires_at bigint not null,
  used_by text
);
create index invites_by_business on invites (business_id, expires_at);`;

const CATALOGUE = `
create table categories (
  business_id text not null references businesses,
  id text not null,
  name text not null,
  name_key text not null,
  primary key (business_id, id),
  unique (business_id, name_key)
);
create table products (
  business_id text not null references businesses,
  id text not null,
  category_id text,
  name text not null,
  sku text,
  sku_key text,
  barcode text,
  barcode_key text,
  hsn text not null,
  unit text not null,
  gst_rate_bps bigint not null,
  mrp_paise bigint,
  wholesale_price_paise bigint not null,
  min_order_qty bigint not null,
  reorder_level bigint not null,
  stock_milli bigint not null default 0,
  active smallint not null,
  deleted smallint not null default 0,
  fingerprint text,
  version bigint not null,
  updated_at bigint not null,
  primary key (business_id, id),
  unique (business_id, sku_key),
  unique (business_id, barcode_key),
  foreign key (business_id, category_id) references categories
);
create index products_by_name on products (business_id, name, id);
create index products_by_version on products (business_id, version, id);
create index products_low on products (business_id)
  where active = 1 and stock_milli <= reorder_level * 1000;
create table stock_movements (
  business_id text not null,
  serial bigint not null,
  product_id text not null,
  id text,
  type text not null,
  qty_milli bigint not null,
  cost_price_paise bigint,
  supplier_id text,
  ref_id text,
  by_user_id text,
  date text not null,
  at bigint not null,
  reversed_at bigint,
  fingerprint text,
  primary key (business_id, product_id, serial),
  foreign key (business_id, product_id) references products
);
create unique index stock_movements_by_id on stock_movements (business_id, id)
  where id is not null;
create index stock_movements_by_date on stock_movements (business_id, date, serial);
create index stock_movements_with_cost on stock_movements (business_id, product_id, date, serial)
  where cost_price_paise is not null;`;

const PARTIES = `
create table parties (
  business_id text not null references businesses,
  id text not null,
  kind text not null,
  name text not null,
  name_key text not null,
  gstin text,
  state_code text not null,
  phone text,
  address text,
  credit_limit_paise bigint,
  opening_balance_paise bigint not null default 0,
  balance_paise bigint not null default 0,
  entry_count bigint not null default 0,
  opened_on text not null,
  fingerprint text,
  version bigint not null,
  primary key (business_id, id)
);
create index parties_by_name on parties (business_id, name, id);
create index parties_by_version on parties (business_id, version, id);
create table ledger_entries (
  business_id text not null,
  party_id text not null,
  entry_no bigint not null,
  kind text not null,
  date text not null,
  amount_paise bigint not null,
  ref_id text,
  label text,
  primary key (business_id, party_id, date, entry_no),
  foreign key (business_id, party_id) references parties
);
create table payments (
  business_id text not null,
  id text not null,
  party_id text not null,
  amount_paise bigint not null,
  mode text not null,
  ref text,
  date text not null,
  invoice_id text,
  reversed_at bigint,
  fingerprint text,
  primary key (business_id, id),
  foreign key (business_id, party_id) references parties
);`;

const BILLING = `
create table invoice_counters (
  business_id text not null references businesses,
  year bigint not null,
  next_no bigint not null,
  primary key (business_id, year)
);
create table number_jumps (
  business_id text not null references businesses,
  year bigint not null,
  from_no bigint not null,
  to_no bigint not null,
  cause text not null,
  at bigint not null,
  primary key (business_id, year, from_no)
);
create table invoices (
  business_id text not null references businesses,
  id text not null,
  serial bigint not null,
  year bigint not null,
  sequence bigint not null,
  number text not null,
  date text not null,
  status text not null,
  title text not null,
  charges_gst smallint not null,
  party_id text,
  order_id text,
  place_of_supply_state text not null,
  seller_name text not null,
  seller_address text not null,
  seller_gstin text,
  seller_state_code text not null,
  buyer_name text,
  buyer_address text,
  buyer_gstin text,
  taxable_paise bigint not null,
  cgst_paise bigint not null,
  sgst_paise bigint not null,
  igst_paise bigint not null,
  round_off_paise bigint not null,
  total_paise bigint not null,
  payment_mode text,
  paid_paise bigint,
  payment_id text,
  bank_details text,
  upi_id text,
  terms text,
  created_by text,
  created_at bigint not null,
  cancelled_by text,
  cancelled_at bigint,
  cancel_reason text,
  kept_payment smallint,
  primary key (business_id, id),
  unique (business_id, serial),
  unique (business_id, sequence, year)
);
create unique index invoices_by_order on invoices (business_id, order_id)
  where order_id is not null;
create index invoices_by_date on invoices (business_id, date, serial);
create index invoices_by_status on invoices (business_id, status, date, serial);
create index invoices_by_party on invoices (business_id, party_id, date, serial);
create table invoice_lines (
  business_id text not null,
  invoice_serial bigint not null,
  line_no bigint not null,
  product_id text not null,
  name text not null,
  hsn text not null,
  unit text not null,
  qty_milli bigint not null,
  unit_price_paise bigint not null,
  discount_pct_bps bigint not null,
  gst_rate_bps bigint not null,
  taxable_paise bigint not null,
  cgst_paise bigint not null,
  sgst_paise bigint not null,
  igst_paise bigint not null,
  primary key (business_id, invoice_serial, line_no),
  foreign key (business_id, invoice_serial) references invoices (business_id, serial)
);
create table waiting_bills (
  business_id text not null references businesses,
  id text not null,
  serial bigint not null,
  status text not null,
  request text not null,
  party_id text,
  order_id text,
  made_by text,
  reason text,
  created_at bigint not null,
  decided_at bigint,
  fingerprint text not null,
  version bigint not null,
  primary key (business_id, id),
  unique (business_id, serial)
);
create index waiting_bills_by_status on waiting_bills (business_id, status, serial);
create index waiting_bills_by_maker on waiting_bills (business_id, made_by, version);`;

const ORDERS = `
create table orders (
  business_id text not null,
  id text not null,
  number bigint not null,
  retailer_party_id text not null,
  status text not null,
  note text,
  reject_reason text,
  total_paise bigint not null,
  timeline text not null,
  placed_at bigint not null,
  updated_at bigint not null,
  fingerprint text not null,
  version bigint not null,
  primary key (business_id, id),
  unique (business_id, number),
  foreign key (business_id, retailer_party_id) references parties
);
create index orders_by_status on orders (business_id, status, number);
create index orders_by_retailer on orders (business_id, retailer_party_id, number);
create index orders_by_change on orders (business_id, retailer_party_id, version);
create table order_lines (
  business_id text not null,
  order_id text not null,
  line_no bigint not null,
  product_id text not null,
  name text not null,
  unit text not null,
  ordered_qty_milli bigint not null,
  qty_milli bigint not null,
  unit_price_paise bigint not null,
  gst_rate_bps bigint not null,
  primary key (business_id, order_id, line_no),
  foreign key (business_id, order_id) references orders,
  foreign key (business_id, product_id) references products
);
create index order_lines_by_product on order_lines (business_id, product_id);`;

export async function up(db) {
  const script = [ACCOUNTS, BUSINESSES, CATALOGUE, PARTIES, BILLING, ORDERS].join('');
  for (const statement of script.split(';').filter(Boolean)) await sql.raw(statement).execute(db);
}
