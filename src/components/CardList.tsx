import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tokens, useAppTheme } from '../theme';
import { NoticeBanner } from './NoticeBanner';
import { RecyclingList } from './RecyclingList';
import { READABLE_CONTENT_CLASS } from './ScreenFrame';
import { ThemedRefreshControl } from './ThemedRefreshControl';

/** The part of a cached resource or list that drives refreshing and paging. */
interface ListSource {
  isRefreshing: boolean;
  refresh(): Promise<void>;
  isLoadingMore?: boolean;
  loadMoreError?: Error;
  loadMore?(): Promise<void>;
}

interface CardListProps<Row> extends Pick<FlashListProps<Row>, 'getItemType'> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  source: ListSource;
  /** Scrolls with the rows: banners, search and filters. */
  header?: ReactNode;
  /** Shown in place of the rows when there are none: the loading, empty or error state. */
  fallback: ReactNode;
}

const getRowId = ({ id }: { id: string }) => id;

function PagingFooter({ source: { isLoadingMore, loadMoreError, loadMore } }: { source: ListSource }) {
  const { colors } = useAppTheme();
  return (
    <View className={READABLE_CONTENT_CLASS}>
      {isLoadingMore && (
        <ActivityIndicator aria-label="Loading more" color={colors.textMuted} className="py-3" />
      )}
      {loadMoreError && loadMore && (
        <NoticeBanner
          tone="danger"
          message={loadMoreError.message}
          action={{ label: 'Retry', onPress: loadMore }}
        />
      )}
    </View>
  );
}

/** A virtualized list of cards with pull to refresh and paging. Rows are recycled, so they hold no state. */
export function CardList<Row extends { id: string }>({
  rows,
  renderRow,
  source,
  header,
  fallback,
  getItemType,
}: CardListProps<Row>) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  const renderItem = useCallback(
    ({ item }: { item: Row }) => (
      <View className={`pb-card-gap ${READABLE_CONTENT_CLASS}`}>{renderRow(item)}</View>
    ),
    [renderRow],
  );

  return (
    <RecyclingList
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      keyExtractor={getRowId}
      getItemType={getItemType}
      ListHeaderComponent={
        <View className={`gap-card-gap pb-card-gap pt-1 ${READABLE_CONTENT_CLASS}`}>{header}</View>
      }
      ListEmptyComponent={<View className={`grow ${READABLE_CONTENT_CLASS}`}>{fallback}</View>}
      ListFooterComponent={<PagingFooter source={source} />}
      refreshControl={<ThemedRefreshControl refreshing={source.isRefreshing} onRefresh={source.refresh} />}
      onEndReached={source.loadMore}
      // Anchoring to a row would scroll the header away when a filter changes the rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + tokens.spacing.cardGap }}
    />
  );
}
