import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChipGroup, Column, IconButton, Screen } from '../../components';
import { FontScaleLimit } from '../../components/primitives/FontScaleLimit';
import { spacing } from '../../constants/theme';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useShopOrderCounts } from '../../queries/shop';
import { BoardColumn } from './board/BoardColumn';
import { BOARD_STATUSES, COLUMN_GAP, useColumnWidth } from './board/columns';
import { DragPreview } from './board/DragPreview';
import { InboundLink } from './board/InboundLink';
import { useBoardDrag } from './board/useBoardDrag';
import { PartnerHeader } from './PartnerHeader';

export function BoardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useShopOrderCounts();
  const { width: windowWidth } = useWindowDimensions();
  const columnWidth = useColumnWidth();
  const columnInterval = columnWidth + COLUMN_GAP;
  const scrollViewRef = useRef<ScrollView>(null);
  const [columnIndex, setColumnIndex] = useState(0);
  const isMotionReduced = useReducedMotion();
  const showColumn = (index: number) =>
    scrollViewRef.current?.scrollTo({ x: index * columnInterval, animated: !isMotionReduced });
  const drag = useBoardDrag(showColumn);
  const columnIndexRef = useLatestRef(columnIndex);

  // A split screen or a foldable changes `columnInterval`, which would leave the scroll offset between two columns.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: columnIndexRef.current * columnInterval, animated: false });
  }, [columnIndexRef, columnInterval]);

  const columnOptions = BOARD_STATUSES.map((status, index) => ({
    value: index,
    label: t(`partner.board.columns.${status}`),
    count: counts?.[status === 'at_partner' ? 'atPartner' : status],
  }));

  return (
    <Screen
      offlineMessage={t('partner.board.offline')}
      header={
        <PartnerHeader
          title={t('partner.board.title')}
          action={
            <IconButton
              variant="header"
              icon="search-outline"
              label={t('partner.history.title')}
              onPress={() => navigation.navigate('OrderHistory')}
            />
          }
        />
      }
    >
      <FontScaleLimit>
        <Column gap="md" style={styles.controls}>
          <InboundLink count={counts?.inbound} />
          <ChipGroup
            label={t('partner.board.columnsLabel')}
            options={columnOptions}
            value={columnIndex}
            onChange={showColumn}
          />
        </Column>
      </FontScaleLimit>
      <ScrollView
        tabIndex={0}
        ref={scrollViewRef}
        horizontal
        snapToInterval={columnInterval}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setColumnIndex(Math.round(nativeEvent.contentOffset.x / columnInterval))}
        // The right padding lets the last column scroll to the left edge.
        contentContainerStyle={[styles.columns, { paddingRight: windowWidth - columnWidth - spacing.gutter }]}
      >
        {BOARD_STATUSES.map((status) => (
          <BoardColumn key={status} status={status} drag={drag} />
        ))}
      </ScrollView>
      {drag.card && <DragPreview card={drag.card} position={drag.position} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.md },
  columns: { gap: COLUMN_GAP, paddingLeft: spacing.gutter },
});
