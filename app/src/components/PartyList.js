import { formatContact, STATE_NAMES, toPaise } from '@wholesale/rules';
import { useMemo, useState } from 'react';
import { useBooks } from '../hooks/books';
import { searchParties } from '../services/search';
import { List } from './List';
import { describeBalance, describeCredit } from './partyText';
import { dotted, Row } from './Row';
import { Toolbar } from './Screen';
import { SearchBar } from './SearchBar';
import { Loaded, NoMatch } from './States';

function PartyRow({ party, onPress }) {
  const { amount, meaning } = describeBalance(party);
  const unsent = party.refusal
    ? { label: 'Refused', tone: 'bad' }
    : { label: 'Pending', tone: 'warn' };
  return (
    <Row
      title={party.name}
      details={[
        dotted(party.phone && formatContact(party.phone), STATE_NAMES.get(party.stateCode)),
        describeCredit(party),
      ]}
      value={amount}
      note={toPaise(party.balance) === 0 ? null : meaning}
      badge={party.pending && unsent}
      onPress={() => onPress(party)}
    />
  );
}

/**
 * Searchable parties, narrowed by `filter`, which must keep its identity between renders.
 * `header(search)` scrolls above them, and `children` join the search bar.
 */
export function PartyList({ filter, onPress, header, empty, autoFocus, children }) {
  const { query, books } = useBooks({ poll: true });
  const [search, setSearch] = useState('');
  const all = books?.parties;
  const narrowed = useMemo(() => all?.filter(filter) ?? [], [all, filter]);
  const parties = useMemo(() => searchParties(narrowed, search), [narrowed, search]);
  return (
    <>
      <Toolbar>
        {children}
        <SearchBar
          label="Search name, phone or GSTIN"
          value={search}
          onChangeText={setSearch}
          autoFocus={autoFocus}
        />
      </Toolbar>
      <Loaded queries={[query]}>
        {() => (
          <List
            items={parties}
            viewKey={search}
            header={header?.(search.trim())}
            renderItem={(party) => <PartyRow party={party} onPress={onPress} />}
            empty={search ? <NoMatch message="Try fewer letters." /> : empty}
          />
        )}
      </Loaded>
    </>
  );
}
