export const CATALOGUE = `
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
  listing_version bigint not null,
  updated_at bigint not null,
  primary key (business_id, id),
  unique (business_id, sku_key),
  unique (business_id, barcode_key),
  foreign key (business_id, category_id) references categories
);
create index products_by_name on products (business_id, name, id);
create index products_by_version on products (business_id, version, id);
create index products_by_listing on products (business_id, listing_version, id);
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
  -- The last two columns let the stock on a past date be added up from the index alone.
  primary key (business_id, product_id, serial, date, qty_milli),
  foreign key (business_id, product_id) references products
);
create unique index stock_movements_by_id on stock_movements (business_id, id)
  where id is not null;
create index stock_movements_with_cost on stock_movements (business_id, product_id, date, serial)
  where cost_price_paise is not null;`;

export const PARTIES = `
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
