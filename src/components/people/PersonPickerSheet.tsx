import { useState } from 'react';
import { View } from 'react-native';

import { useAccountSelector } from '../../../context/AccountContext';
import { listPeople } from '../../api/account/account.api';
import type { Person } from '../../api/api.types';
import { useCachedList } from '../../hooks/useCachedList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { matchesSearch } from '../../lib/foldSearchText';
import {
  InitialsAvatar,
  ListRow,
  LoadErrorState,
  ModalSheet,
  NoResultsState,
  NoticeBanner,
  RecyclingList,
  SearchField,
  SkeletonRows,
} from '..';

interface PersonPickerSheetProps {
  isVisible: boolean;
  title: string;
  /** The caller closes the sheet. */
  onPick: (person: Person) => void;
  onClose: () => void;
  excludedIds?: readonly string[];
}

/** A searchable list of the organization's people. */
export function PersonPickerSheet({ onPick, excludedIds, ...sheetProps }: PersonPickerSheetProps) {
  return (
    <ModalSheet {...sheetProps} isScrollable={false}>
      <PersonSearch onPick={onPick} excludedIds={excludedIds} />
    </ModalSheet>
  );
}

function PersonSearch({ onPick, excludedIds = [] }: Pick<PersonPickerSheetProps, 'onPick' | 'excludedIds'>) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const isOffline = useIsOffline();
  const prefetchedPeople = useAccountSelector(({ prefetch }) => prefetch.people);
  const serverQuery = isOffline ? '' : query;
  const list = useCachedList(`people/${serverQuery}`, (client, cursor) =>
    listPeople(client, { query: serverQuery || undefined, cursor }),
  );
  const offlinePeople = isOffline ? (prefetchedPeople ?? list.data) : undefined;
  const matches = offlinePeople
    ? offlinePeople.items.filter(({ displayName, email }) => matchesSearch(query, [displayName, email]))
    : list.items;

  function renderEmptyState() {
    if (list.isLoading && !offlinePeople) return <SkeletonRows rowCount={3} />;
    if (list.error && !list.data && !offlinePeople)
      return (
        <LoadErrorState
          title="Couldn’t load your colleagues"
          message={list.error.message}
          onRetry={list.refresh}
        />
      );
    return <NoResultsState query={query} onClear={() => setSearchText('')} />;
  }

  return (
    <>
      <SearchField label="Search by name or email" value={searchText} onChangeText={setSearchText} />
      {!!offlinePeople?.nextCursor && (
        <NoticeBanner tone="warning" message="You’re offline, so some people are missing from this list." />
      )}
      <View className="-mx-card-padding flex-1">
        <RecyclingList
          data={matches.filter(({ id }) => !excludedIds.includes(id))}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          onEndReached={list.loadMore}
          ListEmptyComponent={<View className="px-card-padding">{renderEmptyState()}</View>}
          renderItem={({ item: person }) => (
            <ListRow
              leading={<InitialsAvatar name={person.displayName} size="small" />}
              title={person.displayName}
              subtitle={person.email}
              trailing={null}
              onPress={() => onPick(person)}
            />
          )}
        />
      </View>
    </>
  );
}
