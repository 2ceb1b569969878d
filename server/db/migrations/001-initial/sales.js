export const BILLING = `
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

export const ORDERS = `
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
create index orders_by_status_change on orders (business_id, status, version);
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
