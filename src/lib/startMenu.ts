import type { WorkflowDefinition } from '../api/api.types';
import { matchesSearch } from './foldSearchText';

export interface ApplicationGroup {
  /** The application's name. */
  id: string;
  definitions: WorkflowDefinition[];
}

/** Groups the startable workflows that match `query` by application, in alphabetical order. */
export function groupStartableWorkflows(
  definitions: readonly WorkflowDefinition[],
  query: string,
): ApplicationGroup[] {
  const matches = definitions
    .filter(({ canStart }) => canStart)
    .filter(({ name, description, applicationName }) =>
      matchesSearch(query, [name, description, applicationName]),
    )
    .sort((first, second) => first.name.localeCompare(second.name));
  return [...new Set(matches.map(({ applicationName }) => applicationName))]
    .sort((first, second) => first.localeCompare(second))
    .map((id) => ({ id, definitions: matches.filter(({ applicationName }) => applicationName === id) }));
}
