export const ACCOUNTS = `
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

export const BUSINESSES = `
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
create index members_by_party on members (business_id, party_id, role, status);
create index members_by_status on members (business_id, status, version);
create table invites (
  code text primary key,
  business_id text not null references businesses,
  role text not null,
  expires_at bigint not null,
  used_by text
);
create index invites_by_business on invites (business_id, expires_at);`;
