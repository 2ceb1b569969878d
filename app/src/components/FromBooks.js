import { useBooks } from '../hooks/books';
import { Empty, Loaded } from './States';

/**
 * Calls `children` with one record of the books, `index` being "productsById" or "partiesById".
 * With no `id`, as for a new record's form, it is called with none.
 */
export function FromBooks({ index, id, children }) {
  const { query, books } = useBooks();
  if (!id) return children();
  const record = books?.[index].get(id);
  const gone = (
    <Empty
      icon="search"
      title="This is no longer here"
      message="It may have been deleted on another phone."
    />
  );
  return <Loaded queries={[query]}>{() => (record ? children(record, books) : gone)}</Loaded>;
}
