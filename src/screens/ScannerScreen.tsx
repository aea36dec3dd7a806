import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import type { WorkflowDefinition } from '../api/api.types';
import { AppText, getWorkflowIcon, ListRow, ModalSheet, RowGroup, SectionHeading } from '../components';
import { getRelatedWorkRoute, RelatedWorkRows } from '../components/capture/RelatedWork';
import { ScannerView } from '../components/capture/ScannerView';
import { useDefinitions } from '../hooks/useDefinitions';
import { useRelatedWork, type RelatedWorkItem } from '../hooks/useRelatedWork';
import { findWorkflowsForCode } from '../lib/scanMatching';
import type { AppScreenProps } from '../navigation/types';

interface ScanResult {
  code: string;
  workflows: WorkflowDefinition[];
}

export function ScannerScreen({ navigation }: AppScreenProps<'Scanner'>) {
  const { data: definitions, error } = useDefinitions();
  const [result, setResult] = useState<ScanResult>();

  function startWorkflow({ id }: WorkflowDefinition, scannedCode: string) {
    navigation.replace('Form', { definitionId: id, scannedCode });
  }

  function routeCode(code: string): string | undefined {
    if (!definitions) return error?.message ?? 'Your workflows are still loading. Scan again in a moment.';
    const workflows = findWorkflowsForCode(definitions, code);
    const [firstWorkflow, secondWorkflow] = workflows;
    if (firstWorkflow && !secondWorkflow) startWorkflow(firstWorkflow, code);
    else setResult({ code, workflows });
    return firstWorkflow ? undefined : 'No workflow for this code';
  }

  return (
    <>
      <ScannerView
        title="Scan to start"
        onClose={navigation.goBack}
        onCode={routeCode}
        isPaused={!!result?.workflows.length}
      />
      {result && (
        <ScanResultSheet
          key={result.code}
          {...result}
          onStart={(workflow) => startWorkflow(workflow, result.code)}
          onOpen={(item) => navigation.dispatch(StackActions.replace(...getRelatedWorkRoute(item)))}
          onClose={() => setResult(undefined)}
        />
      )}
    </>
  );
}

interface ScanResultSheetProps extends ScanResult {
  onStart: (workflow: WorkflowDefinition) => void;
  onOpen: (item: RelatedWorkItem) => void;
  onClose: () => void;
}

/** Offers the matching workflows and the open work that holds the code. With neither it stays closed. */
function ScanResultSheet({ code, workflows, onStart, onOpen, onClose }: ScanResultSheetProps) {
  const relatedItems = useRelatedWork(code);
  // The choice runs once the sheet has left the screen.
  const [choice, setChoice] = useState<{ run: () => void }>();

  return (
    <ModalSheet
      isVisible={!choice && workflows.length + relatedItems.length > 0}
      onClose={() => setChoice({ run: onClose })}
      onClosed={choice?.run}
      icon="scan-outline"
      title={workflows.length > 0 ? 'Choose a workflow' : 'Open requests with this code'}
    >
      <AppText color="textMuted" numberOfLines={2} className="text-center">
        {code}
      </AppText>
      {workflows.length > 0 && (
        <RowGroup>
          {workflows.map((workflow) => (
            <ListRow
              key={workflow.id}
              icon={getWorkflowIcon(workflow.icon)}
              title={workflow.name}
              subtitle={workflow.description}
              onPress={() => setChoice({ run: () => onStart(workflow) })}
            />
          ))}
        </RowGroup>
      )}
      {workflows.length > 0 && relatedItems.length > 0 && (
        <SectionHeading title="Already open with this code" />
      )}
      {relatedItems.length > 0 && (
        <RelatedWorkRows items={relatedItems} onOpen={(item) => setChoice({ run: () => onOpen(item) })} />
      )}
    </ModalSheet>
  );
}
