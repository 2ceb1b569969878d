import { formatContact, STATE_NAMES, toPaise } from '@wholesale/rules';
import { useMemo } from 'react';
import { useBooks } from '../hooks/books';
import { useLocalStore } from '../hooks/useLocalStore';
import { searchParties } from '../services/search';
import { describeBalance, describeCredit } from './partyText';
import { dotted, Row } from './Row';
import { Toolbar } from './Screen';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';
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
 * `header(readSearch)` scrolls above them, and `children` join the search bar.
 */
export function PartyList({ filter, onPress, header, empty, autoFocus, children }) {
  const { query, books } = useBooks({ poll: true });
  const search = useLocalStore('');
  const all = books?.parties;
  const narrowed = useMemo(() => all?.filter(filter) ?? [], [all, filter]);
  return (
    <>
      <Toolbar>
        {children}
        <SearchBar label="Search name, phone or GSTIN" search={search} autoFocus={autoFocus} />
      </Toolbar>
      <Loaded queries={[query]}>
        {() => (
          <SearchResults
            search={search}
            find={(text, limit) => searchParties(narrowed, text, limit)}
            viewKey={narrowed[0]?.kind}
            header={header?.(() => search.getState().trim())}
            renderItem={(party) => <PartyRow party={party} onPress={onPress} />}
            empty={narrowed.length > 0 ? <NoMatch message="Try fewer letters." /> : empty}
          />
        )}
      </Loaded>
    </>
  );
}
