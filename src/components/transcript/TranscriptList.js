import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import StateView from '@components/ui/StateView';
import { updateSegment } from '@database/segmentRepository';
import { useDatabaseWrite } from '@hooks/useDatabaseWrite';
import { spacing, useColumnStyle } from '@theme';
import FailedChunkRow from './FailedChunkRow';
import SegmentRow from './SegmentRow';

// The target row stops this far down the list, so what was said before it shows.
const SCROLL_VIEW_POSITION = 0.3;

function updateSpeaker(database, segment, speaker) {
  return updateSegment(database, segment.id, { speaker });
}

/** Scrolls once for each `target` object, as soon as `list` has loaded and `rows` has `target.segmentId`. */
function useScrollToRow(list, rows, target) {
  const index = rows.findIndex(({ id }) => id === target?.segmentId);
  const canScroll = list !== null && index >= 0;
  const scrollToRow = useEffectEvent(() =>
    list.scrollToIndex({ index, viewPosition: SCROLL_VIEW_POSITION }),
  );

  useEffect(() => {
    if (canScroll) {
      scrollToRow();
    }
  }, [canScroll, target]);
}

/** Each of `rows` is a segment, or a chunk with `isFailedChunk`. */
export default function TranscriptList({
  encounter,
  rows,
  header,
  highlight,
  addition,
  onPressSegment,
}) {
  const { t } = useTranslation('transcript');
  const columnStyle = useColumnStyle();
  const changeSpeaker = useDatabaseWrite(updateSpeaker);
  const listRef = useRef(null);
  const [loadedList, setLoadedList] = useState(null);
  useScrollToRow(loadedList, rows, highlight);
  useScrollToRow(loadedList, rows, addition);

  const renderRow = ({ item }) => (
    <View style={columnStyle}>
      {item.isFailedChunk ? (
        <FailedChunkRow encounterId={encounter.id} chunk={item} />
      ) : (
        <SegmentRow
          segment={item}
          isHighlighted={item.id === highlight?.segmentId}
          onPress={onPressSegment}
          onChangeSpeaker={changeSpeaker}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ isFailedChunk }) => (isFailedChunk ? 'chunk' : 'segment')}
      renderItem={renderRow}
      onLoad={() => setLoadedList(listRef.current)}
      ListHeaderComponent={
        header && <View style={[columnStyle, styles.header]}>{header}</View>
      }
      ListEmptyComponent={
        encounter.status === 'ready' ? (
          <StateView
            icon="text-box-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
