import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '@components/ui/Notice';
import StateView from '@components/ui/StateView';
import { useChangeSpeaker } from '@hooks/useChangeSpeaker';
import { useScrollToSegment } from '@hooks/useScrollToSegment';
import { spacing, useColumnStyle } from '@theme';
import FailedChunkRow from './FailedChunkRow';
import SegmentRow from './SegmentRow';

/** Each of `rows` is a segment, or a chunk with `isFailedChunk`. */
export default function TranscriptList({
  encounter,
  rows,
  header,
  highlight,
  addition,
  onPressSegment,
  onEndReached,
}) {
  const { t } = useTranslation('transcript');
  const columnStyle = useColumnStyle();
  const changeSpeaker = useChangeSpeaker();
  const listRef = useRef(null);
  const [loadedList, setLoadedList] = useState(null);
  useScrollToSegment(loadedList, rows, highlight);
  useScrollToSegment(loadedList, rows, addition);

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
      onEndReached={onEndReached}
      onEndReachedThreshold={4}
      onLoad={() => setLoadedList(listRef.current)}
      ListHeaderComponent={
        header && <View style={[columnStyle, styles.header]}>{header}</View>
      }
      ListFooterComponent={
        encounter.status === 'transcribing' ? (
          <View style={columnStyle}>
            <Notice
              icon="waveform"
              title={t('status.transcribingTitle')}
              message={t('status.transcribingMessage')}
            />
          </View>
        ) : null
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
