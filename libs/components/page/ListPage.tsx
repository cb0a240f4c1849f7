import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { layout } from '../../styles/metrics';
import { PAGE_SCROLL, PageFrame, type PageProps } from './PageFrame';

interface Props<Item> extends PageProps {
  items: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  onEndReached?(): void;
}

/** A page of many items, drawn as they come into view. Its children stand above them. */
export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
  onEndReached,
  children,
  ...frame
}: Props<Item>): ReactNode {
  return (
    <PageFrame {...frame}>
      <FlatList
        {...PAGE_SCROLL}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        removeClippedSubviews={false}
        ListHeaderComponent={children ? <>{children}</> : null}
        ListHeaderComponentStyle={layout.stack}
      />
    </PageFrame>
  );
}
