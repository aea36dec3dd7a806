import { StackActions, useNavigation } from '@react-navigation/native';

import { useRelatedWork, type RelatedWorkItem } from '../../hooks/useRelatedWork';
import { getWorkflowIcon, ListRow, NoticeBanner, RowGroup } from '..';

/** The route of the user's task, or else of the instance. */
export function getRelatedWorkRoute({ taskId, instanceId }: RelatedWorkItem): [name: string, params: object] {
  return taskId ? ['Form', { taskId }] : ['InstanceDetail', { instanceId }];
}

interface RelatedWorkRowsProps {
  items: RelatedWorkItem[];
  onOpen: (item: RelatedWorkItem) => void;
}

export function RelatedWorkRows({ items, onOpen }: RelatedWorkRowsProps) {
  return (
    <RowGroup>
      {items.map((item) => (
        <ListRow
          key={item.instanceId}
          icon={getWorkflowIcon(item.icon)}
          tone="warning"
          title={item.title}
          subtitle={`${item.signature} · ${item.taskId ? 'Your task: ' : ''}${item.stepName}`}
          onPress={() => onOpen(item)}
        />
      ))}
    </RowGroup>
  );
}

/** Warns, above a new form, that open work already holds the scanned code. */
export function RelatedWorkNotice({ code }: { code: string }) {
  const navigation = useNavigation();
  const items = useRelatedWork(code);
  if (items.length === 0) return null;
  return (
    <>
      <NoticeBanner
        tone="warning"
        message="This code is already in an open request. Check it before you start another."
      />
      <RelatedWorkRows
        items={items}
        onOpen={(item) => navigation.dispatch(StackActions.push(...getRelatedWorkRoute(item)))}
      />
    </>
  );
}
