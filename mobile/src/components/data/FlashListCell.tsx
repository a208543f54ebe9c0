import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentPropsWithRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

type FlashListCellProps = ComponentPropsWithRef<typeof View> & { index: number };

/**
 * The `CellRendererComponent` of every FlashList. It drops a layout event whose `index` is out of bounds because the
 * data shrank after the measurement. FlashList throws on such an event: https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({ index, onLayout, ...viewProps }: FlashListCellProps) {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
