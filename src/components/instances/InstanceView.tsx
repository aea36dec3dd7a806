import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useInstance } from '../../hooks/useInstances';
import { ScreenFrame, ScreenScrollView, StackHeader, ThemedRefreshControl, type PillOption } from '..';
import { CommentComposer } from '../collaboration/CommentComposer';
import { InstanceMenu } from '../collaboration/InstanceMenu';
import { ScrollingPills } from '../ScrollingPills';
import { RefreshFailureBanner, ResourceFallback } from '../states/ResourceStates';
import { OfflineBanner } from '../sync/SyncBanners';
import { DiagramSection } from './DiagramSection';
import { DetailsSection, FilesSection, HistorySection } from './InstanceSections';
import { InstanceSummary } from './InstanceSummary';

const SECTIONS = {
  history: HistorySection,
  details: DetailsSection,
  files: FilesSection,
  diagram: DiagramSection,
};
type SectionName = keyof typeof SECTIONS;

function listSectionOptions(fileCount: number): PillOption<SectionName>[] {
  return [
    { value: 'history', label: 'History' },
    { value: 'details', label: 'Details' },
    { value: 'files', label: fileCount > 0 ? `Files ${fileCount}` : 'Files' },
    { value: 'diagram', label: 'Diagram' },
  ];
}

interface InstanceViewProps {
  instanceId: string;
  /** Omitted in a detail pane. */
  onBack?: () => void;
}

/** An instance, as a screen or a detail pane. Give it the instance id as its key. */
export function InstanceView({ instanceId, onBack }: InstanceViewProps) {
  const resource = useInstance(instanceId);
  const instance = resource.error?.kind === 'refused' ? undefined : resource.data;
  const [sectionName, setSectionName] = useState<SectionName>('history');
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const Section = SECTIONS[sectionName];

  function showLatestComment() {
    setSectionName('history');
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  return (
    <ScreenFrame>
      <StackHeader
        title={instance?.signature ?? 'Request'}
        subtitle={instance?.workflowName}
        onBack={onBack}
        actions={instance && <InstanceMenu instance={instance} />}
      />
      <ScreenScrollView
        ref={scrollViewRef}
        refreshControl={
          <ThemedRefreshControl refreshing={resource.isRefreshing} onRefresh={resource.refresh} />
        }
      >
        {instance ? (
          <>
            <OfflineBanner updatedAt={resource.updatedAt} />
            <RefreshFailureBanner resource={resource} />
            <InstanceSummary instance={instance} />
            <ScrollingPills
              label="Section"
              options={listSectionOptions(instance.attachments.length)}
              value={sectionName}
              onChange={setSectionName}
            />
            <Section instance={instance} />
          </>
        ) : (
          <ResourceFallback resource={resource} subject="this request" />
        )}
      </ScreenScrollView>
      {instance?.actions.canComment && <CommentComposer instance={instance} onQueued={showLatestComment} />}
    </ScreenFrame>
  );
}
