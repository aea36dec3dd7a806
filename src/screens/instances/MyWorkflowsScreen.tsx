import { useCallback, useState } from 'react';

import {
  AppButton,
  CardList,
  ListDetailLayout,
  NoResultsState,
  SearchField,
  StateMessage,
} from '../../components';
import { AccountTabHeader } from '../../components/AccountTabHeader';
import { InstanceCard } from '../../components/instances/InstanceCard';
import { InstanceView } from '../../components/instances/InstanceView';
import { ScrollingPills } from '../../components/ScrollingPills';
import { RefreshFailureBanner, ResourceFallback } from '../../components/states/ResourceStates';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { useUserProfile } from '../../hooks/identity/useAccountSettings';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useInstanceList } from '../../hooks/useInstances';
import { listInstanceFilterOptions, type InstanceFilter } from '../../lib/instanceFilters';
import type { TabScreenProps } from '../../navigation/types';

export function MyWorkflowsScreen({ navigation }: TabScreenProps<'MyWorkflows'>) {
  const [filter, setFilter] = useState<InstanceFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const list = useInstanceList(filter, query);
  const isWorkflowOwner = useUserProfile().data?.isWorkflowOwner ?? false;

  const pushDetail = useCallback(
    (instanceId: string) => navigation.navigate('InstanceDetail', { instanceId }),
    [navigation],
  );
  const { isSplit, selectedId, openDetail, closeDetail } = useDetailSelection(pushDetail);

  function showAllInstances() {
    setFilter('all');
    setSearchText('');
  }

  function renderFallback() {
    if (!list.data) return <ResourceFallback resource={list} subject="your workflows" />;
    if (query || filter !== 'all') return <NoResultsState query={query} onClear={showAllInstances} />;
    return (
      <StateMessage
        icon="git-network-outline"
        title="Nothing to track yet"
        message="Requests that you start or take part in appear here, with who has them now."
      >
        <AppButton
          label="Start a workflow"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('Start')}
        />
      </StateMessage>
    );
  }

  return (
    <ListDetailLayout
      detail={
        selectedId && (
          <InstanceView key={selectedId} instanceId={selectedId} onBack={isSplit ? undefined : closeDetail} />
        )
      }
      placeholder={
        <StateMessage
          icon="git-network-outline"
          tone="neutral"
          title="No request open"
          message="Choose a request to see where it is."
        />
      }
      onCloseDetail={closeDetail}
    >
      <AccountTabHeader title="My workflows" />
      <CardList
        rows={list.items}
        renderRow={(instance) => (
          <InstanceCard instance={instance} isOpen={instance.id === selectedId} onPress={openDetail} />
        )}
        source={list}
        header={
          <>
            <SyncBanners updatedAt={list.updatedAt} />
            <RefreshFailureBanner resource={list} />
            <SearchField
              label="Search by title, number or code"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ScrollingPills
              label="Filter"
              options={listInstanceFilterOptions(isWorkflowOwner)}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        fallback={renderFallback()}
      />
    </ListDetailLayout>
  );
}
