import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CardList,
  ChoiceChips,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  IconButton,
  LoadingState,
  NoResults,
  Screen,
  ScreenHeader,
  SearchField,
  SplitView,
} from '@/components/ui';
import { useWorkspace } from '@/context';
import { SyncBadge } from '@/features/sync';
import { useIsWideLayout, useLiveQuery } from '@/hooks';
import { useRootNavigation } from '@/services/navigation';

import { ReportOverview } from '../components/ReportOverview';
import { ReportRow } from '../components/ReportRow';
import { ResumeCard } from '../components/ResumeCard';
import { VisitNoticesContext } from '../components/VisitNoticesContext';
import {
  findReportToResume,
  listReportSummaries,
  type StatusFilter,
  statusFilters,
} from '../data/reportSummaries';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useReportList } from '../hooks/useReportList';

export function HomeScreen() {
  const notices = use(VisitNoticesContext);
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { userId } = useWorkspace();
  const { reports, query, setQuery, filter, setFilter, loadNextPage } = useReportList();
  const isWide = useIsWideLayout();
  const [selectedId, setSelectedId] = useState<string>();
  const pullToRefresh = usePullToRefresh();
  const overview = useLiveQuery(['homeOverview'], async (queries) => ({
    hasReports: (await listReportSummaries(queries, 'all', 1)).length > 0,
    reportToResume: await findReportToResume(queries, userId),
  }));
  const newReportAction = {
    label: t('reports.newReport'),
    onPress: () => navigation.navigate('NewReport'),
  };

  const header = (
    <>
      <ScreenHeader
        variant="tab"
        title={t('reports.home.title')}
        trailing={
          <IconButton
            icon="settings-outline"
            label={t('reports.home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <View className="-my-2 items-start">
        <SyncBadge />
      </View>
    </>
  );

  if (!overview || !reports)
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  if (!overview.hasReports) {
    return (
      <Screen width="form" header={header}>
        {/* Not centred, so that a notice that arrives later does not move the button. */}
        <View className="pt-2">
          <EmptyState
            icon="clipboard-outline"
            title={t('reports.home.emptyTitle')}
            message={t('reports.home.emptyMessage')}
            action={{ ...newReportAction, icon: 'add' }}
          />
        </View>
        {notices}
      </Screen>
    );
  }

  const filterOptions = (Object.keys(statusFilters) as StatusFilter[]).map((value) => ({
    value,
    label: t(`reports.home.filters.${value}`),
  }));
  const selectedReport = reports.find(({ id }) => id === selectedId) ?? reports[0];
  const list = (
    <Screen header={header} isScrollable={false}>
      <CardList
        {...pullToRefresh}
        data={reports}
        renderItem={({ item }) => (
          <ReportRow
            report={item}
            isSelected={isWide && item === selectedReport}
            onPress={isWide ? () => setSelectedId(item.id) : undefined}
          />
        )}
        onEndReached={loadNextPage}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            {overview.reportToResume && <ResumeCard report={overview.reportToResume} />}
            {notices}
            <View className="gap-2">
              <SearchField label={t('reports.home.search')} value={query} onChangeText={setQuery} />
              <ChoiceChips
                isLabelHidden
                label={t('reports.home.filterLabel')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            </View>
          </View>
        }
        ListEmptyComponent={
          <NoResults message={query === '' ? t('reports.home.emptyFilterMessage') : undefined} />
        }
      />
      <FloatingButton {...newReportAction} />
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={selectedReport && <ReportOverview key={selectedReport.id} report={selectedReport} />}
    />
  );
}
