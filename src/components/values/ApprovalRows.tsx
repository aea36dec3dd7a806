import type { Approval } from '../../api/api.types';
import { formatTimestamp } from '../../lib/dates';
import { InitialsAvatar, ListRow, RowGroup, SectionHeading, ToneBadge } from '..';

/** Who has answered a parallel step. Renders nothing for any other step. */
export function ApprovalRows({ approvals = [] }: { approvals?: readonly Approval[] }) {
  if (approvals.length === 0) return null;
  const answerCount = approvals.filter(({ pathName }) => pathName).length;
  return (
    <>
      <SectionHeading title={`${answerCount} of ${approvals.length} answered`} />
      <RowGroup>
        {approvals.map(({ person, pathName, at }) => (
          <ListRow
            key={person.id}
            leading={
              <InitialsAvatar
                name={person.displayName}
                size="small"
                tone={pathName ? 'success' : 'neutral'}
              />
            }
            title={person.displayName}
            subtitle={at && `Answered ${formatTimestamp(at)}`}
            trailing={<ToneBadge label={pathName ?? 'Waiting'} tone={pathName ? 'success' : 'neutral'} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
