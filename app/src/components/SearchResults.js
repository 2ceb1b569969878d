import { createContext, memo, use, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { listStyles, PullToRefresh } from './List';

// A screen's header and search bar are at least this high.
const ROOM_ABOVE = 110;
const CARDS = { columns: 1, rowHeight: 74, rowStyle: listStyles.slot };

const Results = createContext();

function Place({ place, renderItem, blank }) {
  const record = use(Results)[place];
  return record ? renderItem(record) : blank;
}

const countUpTo = (length) => Array.from({ length }, (_, index) => index);

/** Numbered places, so that new results redraw what is in them and never the list. */
const Places = memo(function Places({ rows, shape, renderItem, header, footer, empty, ...list }) {
  const { columns, rowHeight, rowStyle, blank } = shape;
  const renderRow = ({ item: row }) => (
    <View style={[rowStyle, { minHeight: rowHeight }]}>
      {countUpTo(columns).map((column) => (
        <Place key={column} place={row * columns + column} renderItem={renderItem} blank={blank} />
      ))}
    </View>
  );
  return (
    <FlatList
      data={countUpTo(rows)}
      keyExtractor={String}
      renderItem={renderRow}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header && <View style={listStyles.slot}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={listStyles.content}
      {...list}
    />
  );
});

/** Enough rows to overflow a list, which are few above a keyboard, and that list's `onLayout`. */
function useScreenful(rowHeight) {
  const rowsIn = (height) => Math.floor(height / rowHeight) + 1;
  const [rows, setRows] = useState(rowsIn(useWindowDimensions().height - ROOM_ABOVE));
  const onLayout = useLatestCallback(({ nativeEvent }) => {
    const needed = rowsIn(nativeEvent.layout.height);
    // One spare row stays, or a strip that comes and goes would rebuild it each time.
    if (needed !== rows - 1) setRows(needed);
  });
  return [rows, onLayout];
}

/**
 * What `find(text, limit)` gives for the text in the `search` store. Every keystroke redraws it, so it
 * holds one screenful until it is scrolled, and is not a FlashList, which would measure each row and
 * then draw again. It returns to its top when the text or `viewKey` changes.
 */
export function SearchResults({ search, find, viewKey, shape = CARDS, ...places }) {
  const text = useStore(search);
  const view = `${viewKey} ${text}`;
  const [scrolledView, setScrolledView] = useState(null);
  const scrolled = scrolledView === view;
  if (scrolledView && !scrolled) setScrolledView(null);
  const onScroll = useLatestCallback(({ nativeEvent }) => {
    if (nativeEvent.contentOffset.y > 0) setScrolledView(view);
  });
  const list = useRef(null);
  useEffect(() => {
    const { current } = list;
    if (scrolled) return () => current.scrollToOffset({ offset: 0, animated: false });
  }, [scrolled]);

  const [screenful, onLayout] = useScreenful(shape.rowHeight);
  const limit = scrolled ? Infinity : screenful * shape.columns;
  const results = useMemo(() => find(text, limit), [find, text, limit]);
  return (
    <Results value={results}>
      <Places
        ref={list}
        rows={Math.ceil(results.length / shape.columns)}
        initialNumToRender={screenful}
        shape={shape}
        onScroll={onScroll}
        onLayout={onLayout}
        {...places}
      />
    </Results>
  );
}
