import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing, type Spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { LoadableList } from '../../types/loadable';
import { Button } from './Button';
import { LoadableFallback } from './LoadableFallback';
import { RefreshFailure } from './RefreshFailure';
import { SkeletonCard } from './SkeletonCard';
import { Stack } from './Stack';
import { Text } from './Text';

interface PagedListProps<Item> {
  list: LoadableList<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Shown when the list has no items and no further page. */
  empty: ReactNode;
  /** Placeholder for one item. Defaults to a SkeletonCard. */
  skeleton?: ReactNode;
  /** Scrolls with the items, and is shown in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** A heading precedes each item whose title differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  gap?: Spacing;
}

const SKELETON_COUNT = 3;

/** Requires a parent that does not scroll, such as `<Screen scroll={false}>`. */
export function PagedList<Item>({
  list,
  getKey,
  renderItem,
  empty,
  skeleton = <SkeletonCard />,
  header,
  footer,
  getSectionTitle,
  gap = 'md',
}: PagedListProps<Item>) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  const items = list.data ?? [];
  const hasNextPage = list.data !== undefined && list.hasMore && !isOffline;
  const hasHeader = Boolean(header) || (list.failure !== null && !isOffline);

  function renderRow(item: Item, index: number) {
    const previousItem = items[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection = previousItem === undefined || getSectionTitle?.(previousItem) !== title;
    return (
      <View style={{ paddingBottom: spacing[gap] }}>
        {title && startsSection ? (
          <Text
            role="heading"
            aria-level={2}
            variant="overline"
            tone="muted"
            style={[styles.heading, index > 0 && styles.laterHeading]}
          >
            {title}
          </Text>
        ) : null}
        {renderItem(item, index)}
      </View>
    );
  }

  function renderFallback() {
    if (list.data !== undefined) return hasNextPage ? null : empty;
    const skeletons = Array.from({ length: SKELETON_COUNT }, (_, index) => (
      <Fragment key={index}>{skeleton}</Fragment>
    ));
    return <LoadableFallback loadable={list} skeleton={skeletons} />;
  }

  function handleEndReached() {
    if (hasNextPage && !list.isLoadingMore && !list.failure) list.loadMore();
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack gap="lg" style={hasHeader && styles.header}>
          {header}
          <RefreshFailure loadable={list} />
        </Stack>
      }
      ListEmptyComponent={<View style={styles.fallback}>{renderFallback()}</View>}
      ListFooterComponent={
        <Stack>
          {hasNextPage && (
            <Button
              variant="text"
              label={t('showMore')}
              loading={list.isLoadingMore}
              onPress={list.loadMore}
            />
          )}
          {footer}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { paddingBottom: spacing.lg },
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.md },
  fallback: { flexGrow: 1 },
});
