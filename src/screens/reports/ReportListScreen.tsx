import { useCallback } from 'react';
import { View } from 'react-native';

import type { ReportSummary } from '../../api/api.types';
import {
  AppIcon,
  AppText,
  CardList,
  getWorkflowIcon,
  IconTile,
  ListDetailLayout,
  PressableCard,
  StateMessage,
} from '../../components';
import { AccountTabHeader } from '../../components/AccountTabHeader';
import { ReportView } from '../../components/reports/ReportView';
import { RefreshFailureBanner, ResourceFallback } from '../../components/states/ResourceStates';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useReportList } from '../../hooks/useReports';
import type { TabScreenProps } from '../../navigation/types';

interface ReportCardProps {
  report: ReportSummary;
  isOpen: boolean;
  onPress: (reportId: string) => void;
}

function ReportSummaryCard({ report, isOpen, onPress }: ReportCardProps) {
  const sourceText = `${report.applicationName} · ${report.workflowName}`;
  return (
    <PressableCard
      accessibilityLabel={`${report.name}, ${sourceText}`}
      isSelected={isOpen}
      onPress={() => onPress(report.id)}
      className="flex-row items-center gap-3"
    >
      <IconTile icon={getWorkflowIcon(report.icon)} />
      <View className="flex-1">
        <AppText variant="cardTitle">{report.name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {sourceText}
        </AppText>
      </View>
      <AppIcon name="chevron-forward" size={18} color="textMuted" />
    </PressableCard>
  );
}

export function ReportListScreen({ navigation }: TabScreenProps<'Reports'>) {
  const list = useReportList();
  const pushReport = useCallback(
    (reportId: string) => navigation.navigate('Report', { reportId }),
    [navigation],
  );
  const { isSplit, selectedId, openDetail, closeDetail } = useDetailSelection(pushReport);

  const emptyState = (
    <StateMessage
      icon="bar-chart-outline"
      title="No reports yet"
      message="Reports that are shared with your groups appear here. Ask your administrator if you need one."
    />
  );

  return (
    <ListDetailLayout
      detail={
        selectedId && (
          <ReportView key={selectedId} reportId={selectedId} onBack={isSplit ? undefined : closeDetail} />
        )
      }
      placeholder={
        <StateMessage
          icon="bar-chart-outline"
          tone="neutral"
          title="No report open"
          message="Choose a report to read it here."
        />
      }
      onCloseDetail={closeDetail}
    >
      <AccountTabHeader title="Reports" />
      <CardList
        rows={list.items}
        renderRow={(report) => (
          <ReportSummaryCard report={report} isOpen={report.id === selectedId} onPress={openDetail} />
        )}
        source={list}
        header={
          <>
            <SyncBanners updatedAt={list.updatedAt} />
            <RefreshFailureBanner resource={list} />
          </>
        }
        fallback={list.data ? emptyState : <ResourceFallback resource={list} subject="your reports" />}
      />
    </ListDetailLayout>
  );
}
