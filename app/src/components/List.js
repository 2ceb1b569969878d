import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { sendDraftsNow } from '../hooks/pending';
import { colors, layout, space } from '../styles/theme';
import { Loaded } from './States';

/** Pulling down sends what is pending and fetches all that is on screen. */
export function PullToRefresh(props) {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await sendDraftsNow();
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colors.accent]}
    />
  );
}

// A list that gains a first row must show it, where FlashList would hold its place.
const FOLLOW_NEW_ROWS = { disabled: true };

const Slot = ({ children }) => <View style={listStyles.slot}>{children}</View>;

/** A footer is seldom in view at first, so the rows are painted without waiting for it. */
const LateSlot = (props) => useDeferredValue(true, false) && <Slot {...props} />;

/** Cards in a virtualised list. `header` and `footer` scroll with them. */
export const List = ({
  items,
  renderItem,
  keyOf = ({ id }) => id,
  header,
  footer,
  empty,
  ...list
}) => (
  <FlashList
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
    data={items}
    keyExtractor={keyOf}
    renderItem={({ item }) => <Slot>{renderItem(item)}</Slot>}
    ListHeaderComponent={header ? <Slot>{header}</Slot> : null}
    ListFooterComponent={footer ? <LateSlot>{footer}</LateSlot> : null}
    ListEmptyComponent={empty}
    refreshControl={<PullToRefresh />}
    tabIndex={0}
    contentContainerStyle={listStyles.content}
    {...list}
  />
);

/** A `List` of a `usePagedList`. Its header stays while the pages load or fail. */
export function PagedList({ list: { query, items }, empty, ...props }) {
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  const emptyState = <Loaded queries={[query]}>{() => empty}</Loaded>;
  return <List {...props} items={items ?? []} empty={emptyState} onEndReached={loadMore} />;
}

export const listStyles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  slot: {
    ...layout.readable,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    gap: space.sm,
  },
});
