import { useState } from 'react';
import { View } from 'react-native';

import {
  CardList,
  getWorkflowIcon,
  ListRow,
  LoadErrorState,
  NoResultsState,
  RowGroup,
  ScreenFrame,
  SearchField,
  SectionHeading,
  SkeletonRows,
  StateMessage,
} from '../../components';
import { AccountTabHeader } from '../../components/AccountTabHeader';
import { ScanCard } from '../../components/start/ScanCard';
import { StartDrafts } from '../../components/start/StartDrafts';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { useDefinitions } from '../../hooks/useDefinitions';
import { useStartDrafts } from '../../hooks/useDrafts';
import { matchesSearch } from '../../lib/foldSearchText';
import { groupStartableWorkflows, type ApplicationGroup } from '../../lib/startMenu';
import type { TabScreenProps } from '../../navigation/types';

export function StartScreen({ navigation }: TabScreenProps<'Start'>) {
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const definitions = useDefinitions();
  const drafts = useStartDrafts().filter(({ title, workflowName }) =>
    matchesSearch(query, [title, workflowName]),
  );

  function renderApplication(group: ApplicationGroup) {
    return (
      <View className="gap-card-gap">
        <SectionHeading title={group.id} />
        <RowGroup>
          {group.definitions.map(({ id, name, description, icon }) => (
            <ListRow
              key={id}
              icon={getWorkflowIcon(icon)}
              title={name}
              subtitle={description}
              onPress={() => navigation.navigate('Form', { definitionId: id })}
            />
          ))}
        </RowGroup>
      </View>
    );
  }

  function renderFallback() {
    const { data, error, refresh } = definitions;
    if (!data && error) {
      return <LoadErrorState title="Couldn’t load the workflows" message={error.message} onRetry={refresh} />;
    }
    if (!data) return <SkeletonRows />;
    if (query)
      return drafts.length === 0 && <NoResultsState query={query} onClear={() => setSearchText('')} />;
    return (
      <StateMessage
        icon="apps-outline"
        tone="neutral"
        title="No workflows to start"
        message="The workflows that you may start appear here. Ask your administrator for access."
      />
    );
  }

  return (
    <ScreenFrame>
      <AccountTabHeader title="Start" />
      <CardList
        rows={groupStartableWorkflows(definitions.items, query)}
        renderRow={renderApplication}
        source={definitions}
        header={
          <>
            <SyncBanners updatedAt={definitions.updatedAt} />
            <ScanCard onPress={() => navigation.navigate('Scanner')} />
            <SearchField label="Search workflows" value={searchText} onChangeText={setSearchText} />
            <StartDrafts
              drafts={drafts}
              onOpen={({ id, definitionId }) => navigation.navigate('Form', { definitionId, draftId: id })}
            />
          </>
        }
        fallback={renderFallback()}
      />
    </ScreenFrame>
  );
}
