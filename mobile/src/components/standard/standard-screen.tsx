import { searchStandard } from '@gainline/shared/standard/search';
import { currentStandard, type Standard } from '@gainline/shared/standard/standard';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { BelowTheFold } from '@/components/ui/below-the-fold';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { HStack, VStack } from '@/components/ui/layout';
import { PillBody } from '@/components/ui/pill-body';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useCanEditStandard } from '@/hooks/standard/use-can-edit-standard';
import { useRows } from '@/hooks/store/use-rows';
import { BandLadder } from './band-ladder';
import { NoStandardYet } from './no-standard-yet';
import { PillarCard } from './pillar-card';

const ALL = '_all';

export function StandardScreen(): ReactElement {
  const standard = currentStandard(useRows());
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(ALL);
  const searching = query.trim() !== '';
  const pillars = standard?.pillars ?? [];
  const cards = pillars
    .filter(({ key }) => chosen === ALL || key === chosen)
    .map((pillar) => <PillarCard key={pillar.key} pillar={pillar} />);
  const pills = [
    { value: ALL, label: 'All' },
    ...pillars.map(({ key, name }) => ({ value: key, label: name })),
  ];

  return (
    <Screen
      title="Standard"
      wordmark
      left="bell"
      body="list"
      pinned={
        standard && (
          <>
            <SearchField label="Search the Standard" value={query} onChange={setQuery} />
            {!searching && (
              <Pills label="Pillars" options={pills} value={chosen} onChange={setChosen} />
            )}
          </>
        )
      }
    >
      {!standard ? (
        <NoStandardYet />
      ) : searching ? (
        <Matches standard={standard} query={query.trim()} />
      ) : (
        <PillBody key={chosen}>
          <VersionLine standard={standard} />
          {cards[0]}
          <BelowTheFold>{cards.slice(1)}</BelowTheFold>
        </PillBody>
      )}
    </Screen>
  );
}

function VersionLine({ standard }: { standard: Standard }): ReactElement {
  const canEdit = useCanEditStandard();
  return (
    <HStack>
      <VStack grow gap="xxs">
        <Text variant="label">{`Version ${standard.version} · ${dateInFull(standard.publishedAt)}`}</Text>
        <Text variant="caption">Kept on this device to read offline</Text>
      </VStack>
      {canEdit && (
        <Button
          size="small"
          variant="outline"
          icon="create-outline"
          label="Edit"
          spokenLabel="Edit the Standard"
          onPress={() => router.push('/admin/standard')}
        />
      )}
    </HStack>
  );
}

function Matches({ standard, query }: { standard: Standard; query: string }): ReactElement {
  const matches = searchStandard(standard.pillars, query);
  if (matches.length === 0) {
    const message = `No pillar, sub-attribute or band mentions “${query}”. Try a shorter word.`;
    return <EmptyState icon="search" title="Nothing found" message={message} />;
  }
  return (
    <CardList
      items={matches}
      keyOf={({ key }) => key}
      sectionOf={({ title }) => title}
      renderItem={({ bands }) => <BandLadder bands={bands} />}
    />
  );
}
