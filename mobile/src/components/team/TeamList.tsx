import type { Member } from '@prepline/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { CardList, EmptyState, SearchField, SectionHeader } from '@/components/ui';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { teamStrings } from '@/i18n/team';
import { describeAccess, listTeamItems, type TeamListItem } from '@/lib/settings/team';
import { joinDetails } from '@/lib/text';
import { InviteList } from './InviteList';
import { MemberCard } from './MemberCard';

const MIN_SEARCHABLE_MEMBER_COUNT = 7;

function MemberLink({ member }: { member: Member }) {
  const settings = useSettings();
  const isCurrentMember = useMember().uid === member.uid;
  return (
    <MemberCard
      member={member}
      caption={joinDetails(isCurrentMember && teamStrings.currentMember, describeAccess(member, settings))}
      onPress={() => router.navigate(`/settings/team/${member.uid}`)}
    />
  );
}

function renderItem({ item }: { item: TeamListItem }) {
  return typeof item === 'string' ? <SectionHeader title={item} /> : <MemberLink member={item} />;
}

const getItemKey = (item: TeamListItem) => (typeof item === 'string' ? item : item.uid);
const getItemType = (item: TeamListItem) => typeof item;

export function TeamList() {
  const { members } = useSettings();
  const [searchText, setSearchText] = useState('');
  const items = useMemo(() => listTeamItems(members, searchText), [members, searchText]);
  const header = (
    <>
      {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <SearchField label={teamStrings.search} autoCapitalize="none" value={searchText} onChangeText={setSearchText} />
      )}
      {searchText === '' && <InviteList />}
    </>
  );

  return (
    <CardList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      header={header}
      ListFooterComponent={
        members.length === 1 ? (
          <EmptyState icon="team" title={teamStrings.emptyTitle} message={teamStrings.emptyMessage} />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          tone="neutral"
          title={teamStrings.noResultsTitle}
          message={teamStrings.noResultsMessage}
        />
      }
    />
  );
}
