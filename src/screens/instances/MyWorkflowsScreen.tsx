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
import {
  DEFAULT_INSTANCE_FILTER,
  INSTANCE_STATUS_OPTIONS,
  listInstanceScopeOptions,
} from '../../lib/instanceFilters';
import type { TabScreenProps } from '../../navigation/types';

export function MyWorkflowsScreen({ navigation }: TabScreenProps<'MyWorkflows'>) {
  const [filter, setFilter] = useState(DEFAULT_INSTANCE_FILTER);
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
    setFilter(DEFAULT_INSTANCE_FILTER);
    setSearchText('');
  }

  function renderFallback() {
    if (!list.data) return <ResourceFallback resource={list} subject="your workflows" />;
    const isFiltered = filter.scope !== 'participated' || filter.status !== 'All';
    if (query || isFiltered) return <NoResultsState query={query} onClear={showAllInstances} />;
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
              label="Your part"
              options={listInstanceScopeOptions(isWorkflowOwner)}
              value={filter.scope}
              onChange={(scope) => setFilter({ ...filter, scope })}
            />
            <ScrollingPills
              label="Status"
              options={INSTANCE_STATUS_OPTIONS}
              value={filter.status}
              onChange={(status) => setFilter({ ...filter, status })}
            />
          </>
        }
        fallback={renderFallback()}
      />
    </ListDetailLayout>
  );
}
