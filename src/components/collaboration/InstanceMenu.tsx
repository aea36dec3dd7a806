import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import type { InstanceAssignee, InstanceDetail } from '../../api/api.types';
import { cancelInstance, reassignTask, withdrawInstance } from '../../api/instances/instances.api';
import { useShowToast } from '../../hooks/useShowToast';
import { useToastedAction } from '../../hooks/useToastedAction';
import { buildInstanceShareText, formatAssigneeName } from '../../lib/instanceText';
import { IconButton, type MenuAction } from '..';
import { OverflowMenu } from './OverflowMenu';
import { ReasonSheet } from './ReasonSheet';
import { TransferSheet } from './TransferSheet';

const TERMINATIONS = {
  withdraw: { verb: 'Withdraw', pastTense: 'Withdrew', request: withdrawInstance },
  cancel: { verb: 'Cancel', pastTense: 'Cancelled', request: cancelInstance },
};

interface ActionSheetProps {
  instance: InstanceDetail;
  isVisible: boolean;
  onClose: () => void;
}

function TerminationSheet({
  kind,
  instance,
  ...sheetProps
}: ActionSheetProps & { kind: keyof typeof TERMINATIONS }) {
  const { client } = useAccount();
  const showToast = useShowToast();
  const { verb, pastTense, request } = TERMINATIONS[kind];
  return (
    <ReasonSheet
      {...sheetProps}
      title={`${verb} this request?`}
      message={`“${instance.title}” ends and its open tasks are closed. This can’t be undone.`}
      confirmLabel={`Yes, ${verb.toLowerCase()}`}
      cancelLabel="Keep the request"
      isDestructive
      onSubmit={async (termination) => {
        await request(client, instance.id, termination);
        showToast(`${pastTense} ${instance.signature}`);
      }}
    />
  );
}

function ReassignmentSheet({
  assignee,
  instance,
  ...sheetProps
}: ActionSheetProps & { assignee: InstanceAssignee }) {
  const { client } = useAccount();
  const showToast = useShowToast();
  return (
    <TransferSheet
      {...sheetProps}
      title="Reassign this task?"
      message={`“${instance.currentStep}” moves from ${formatAssigneeName(assignee)} to:`}
      confirmLabel="Reassign"
      onSubmit={async ({ id, reason, person }) => {
        await reassignTask(client, instance.id, { id, reason, taskId: assignee.taskId, userId: person.id });
        showToast(`Reassigned to ${person.displayName}`);
      }}
    />
  );
}

/** The header actions of an instance: share, and the overflow menu with its sheets. */
export function InstanceMenu({ instance }: { instance: InstanceDetail }) {
  const navigation = useNavigation();
  const { serverUrl } = useAccount();
  const { sharing } = useServices();
  const { runAction } = useToastedAction();
  const [openSheet, setOpenSheet] = useState<'withdraw' | 'cancel' | 'reassign'>();
  const [assignee, setAssignee] = useState<InstanceAssignee>();
  const { definitionId, values, people, assignees, actions } = instance;
  const closeSheet = () => setOpenSheet(undefined);

  const reassignActions = (actions.canReassign ? assignees : []).map<MenuAction>((candidate) => ({
    label: assignees.length > 1 ? `Reassign from ${candidate.name}` : 'Reassign',
    description: 'Move the open task to someone else',
    icon: 'swap-horizontal',
    onPress: () => {
      setAssignee(candidate);
      setOpenSheet('reassign');
    },
  }));

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share request"
        onPress={() => runAction(() => sharing.shareText(buildInstanceShareText(instance, serverUrl)))}
      />
      <OverflowMenu
        title={instance.signature}
        actions={[
          actions.canStartAgain && {
            label: 'Start again from this',
            description: 'Copy its values into a new draft',
            icon: 'copy-outline',
            onPress: () => navigation.navigate('Form', { definitionId, initialValues: values, people }),
          },
          ...reassignActions,
          actions.canWithdraw && {
            label: 'Withdraw request',
            description: 'You no longer need it',
            icon: 'arrow-undo-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('withdraw'),
          },
          actions.canCancel && {
            label: 'Cancel request',
            description: 'End it as a manager of this workflow',
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('cancel'),
          },
        ]}
      />
      <TerminationSheet
        kind="withdraw"
        instance={instance}
        isVisible={openSheet === 'withdraw'}
        onClose={closeSheet}
      />
      <TerminationSheet
        kind="cancel"
        instance={instance}
        isVisible={openSheet === 'cancel'}
        onClose={closeSheet}
      />
      {assignee && (
        <ReassignmentSheet
          assignee={assignee}
          instance={instance}
          isVisible={openSheet === 'reassign'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
