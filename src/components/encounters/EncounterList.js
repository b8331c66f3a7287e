import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import GroupTitle from '@components/ui/GroupTitle';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useRuntime } from '@hooks/useRuntime';
import { useStartOfToday } from '@hooks/useStartOfToday';
import { spacing, useColumnStyle, useTheme } from '@theme';
import EncounterRow from './EncounterRow';
import { groupEncounters } from './groupEncounters';

const getItemKey = item => item.key;
const getItemType = item => item.type;
// FlashList otherwise holds the first visible row in place, which hides a new encounter above it.
const NO_SCROLL_ANCHOR = { disabled: true };

export default function EncounterList({
  encounters,
  header,
  emptyView,
  onEndReached,
  ...rowProps
}) {
  const { t } = useTranslation('encounters');
  const { colors } = useTheme();
  const { syncEngine } = useRuntime();
  const columnStyle = useColumnStyle();
  const startOfTodayMs = useStartOfToday();
  const showError = useErrorSnackbar();
  const refresh = useMutation({
    mutationFn: () => syncEngine.syncNow(),
    onError: showError,
  });

  const items = useMemo(
    () => groupEncounters(encounters, startOfTodayMs),
    [encounters, startOfTodayMs],
  );

  const renderItem = ({ item }) =>
    item.type === 'heading' ? (
      <View style={[columnStyle, styles.heading]}>
        <GroupTitle>{t(`group.${item.group}`)}</GroupTitle>
      </View>
    ) : (
      <View style={[columnStyle, styles.row]}>
        <EncounterRow
          encounter={item.encounter}
          isToday={item.group === 'today'}
          {...rowProps}
        />
      </View>
    );

  return (
    <FlashList
      testID="encounter-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponent={
        <View style={[columnStyle, styles.header]}>{header}</View>
      }
      ListEmptyComponent={emptyView}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.md, paddingVertical: spacing.xs },
  heading: { paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.md },
});
