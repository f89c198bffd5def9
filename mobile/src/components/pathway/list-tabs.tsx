import { groupBy } from '@gainline/shared/collections/group-by';
import { testKey } from '@gainline/shared/fitness/fitness-test';
import { seriesOf } from '@gainline/shared/fitness/test-series';
import { resultWord } from '@gainline/shared/match/wording';
import type { Pathway, PathwayMatch } from '@gainline/shared/pathway/pathway';
import { format } from 'date-fns/format';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useAnswer } from '@/api/pathway';
import { eventKinds, meetText, placeText } from '@/components/calendar/event-wording';
import { SeriesCard } from '@/components/fitness/series-card';
import { dateInFull } from '@/components/progress/dates';
import { InOrOut } from '@/components/register/in-or-out';
import { Badge } from '@/components/ui/badge';
import { CardList } from '@/components/ui/card-list';
import { dotted } from '@/components/ui/dotted';
import { HStack } from '@/components/ui/layout';
import { PillBody } from '@/components/ui/pill-body';
import { useRefreshControl } from '@/components/ui/refresh-control';
import { Row } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { Tile } from '@/components/ui/tile';
import { StatusBanner } from '@/components/welfare/status-banner';
import { showNotSaved } from '@/hooks/store/use-record';

interface Props {
  pathway: Pathway;
  onRefresh: () => unknown;
}

interface SectionsProps<Item> extends Pick<Props, 'onRefresh'> {
  items: readonly Item[];
  titleOf: (item: Item) => string;
  rowOf: (item: Item) => ComponentProps<typeof Row>;
  empty: ComponentProps<typeof EmptyState>;
  header?: ReactNode;
}

/** A card for each title, in the order that the titles first come. */
function Sections<Item extends { id: string }>(props: SectionsProps<Item>): ReactElement {
  const { items, titleOf, rowOf, empty, header, onRefresh } = props;
  return (
    <CardList
      items={[...groupBy(items, titleOf).values()].flat()}
      keyOf={({ id }) => id}
      sectionOf={titleOf}
      header={header}
      renderItem={(item) => <Row {...rowOf(item)} />}
      empty={<EmptyState {...empty} />}
      onRefresh={onRefresh}
    />
  );
}

const monthOf = ({ start }: { start: number }): string => format(start, 'MMMM yyyy');

export function ScheduleTab({ pathway, onRefresh }: Props): ReactElement {
  const answer = useAnswer();
  const banners = pathway.welfare.map((record) => (
    <StatusBanner key={record.kind + record.startedOn} record={record} earliest={record.earliest} />
  ));
  return (
    <Sections
      onRefresh={onRefresh}
      header={banners.length > 0 && banners}
      items={pathway.schedule}
      titleOf={monthOf}
      rowOf={({ type, title, start, cancelled, ...event }) => ({
        icon: eventKinds[type].icon,
        title,
        caption: dotted(
          format(start, 'EEE d MMM, HH:mm'),
          placeText(event),
          meetText({ ...event, start }),
        ),
        ...(cancelled
          ? { trailing: <Badge tone="danger" label="Cancelled" /> }
          : {
              action: (
                <InOrOut
                  label={`${title}, ${format(start, 'd MMM')}`}
                  value={event.available}
                  onChange={(available) =>
                    answer({ eventId: event.id, available }).catch(showNotSaved)
                  }
                />
              ),
            }),
      })}
      empty={{
        icon: 'calendar-outline',
        title: 'Nothing coming up',
        message: "Your team's trainings and matches appear here once they are planned.",
      }}
    />
  );
}

const goalSections = {
  proposed: { title: 'Waiting for your coach', icon: 'hourglass-outline' },
  active: { title: 'Working on', icon: 'flag-outline' },
  achieved: { title: 'Achieved', icon: 'checkmark-circle-outline' },
  declined: { title: 'Declined', icon: 'close-circle-outline' },
} as const;

export function GoalsTab({ pathway: { goals }, onRefresh }: Props): ReactElement {
  return (
    <Sections
      onRefresh={onRefresh}
      items={Object.keys(goalSections).flatMap((key) =>
        goals.filter(({ status }) => status === key),
      )}
      titleOf={({ status }) => goalSections[status].title}
      rowOf={({ text, status, proposedBy, dueDate }) => ({
        icon: goalSections[status].icon,
        title: text,
        caption: dotted(
          proposedBy === 'player' ? 'Proposed by you' : 'Set by your coach',
          dueDate && `due ${dateInFull(dueDate)}`,
        ),
      })}
      empty={{
        icon: 'flag-outline',
        title: 'No goals yet',
        message: 'Propose something that you want to work on.',
      }}
    />
  );
}

function resultOf({ finished, score }: PathwayMatch): string {
  return finished ? resultWord(score) : 'Not finished';
}

function partIn({ played }: PathwayMatch): string {
  if (!played) return 'Not on the team sheet';
  return `${played.minutes} min · No. ${played.shirt} · ${played.starts ? 'started' : 'bench'}`;
}

export function MatchesTab({ pathway, onRefresh }: Props): ReactElement {
  return (
    <Sections
      onRefresh={onRefresh}
      items={pathway.matches}
      titleOf={monthOf}
      rowOf={(match) => {
        const { us, them } = match.score;
        return {
          title: `v ${match.opponent}`,
          caption: `${resultOf(match)} · ${format(match.start, 'EEE d MMM')}\n${partIn(match)}`,
          trailing: (
            <HStack gap="xs" accessible role="img" aria-label={`Us ${us}, them ${them}`}>
              <Tile size="sm" side="left" value={us} tone={us > them ? 'dark' : 'quiet'} />
              <Tile size="sm" side="right" value={them} tone={them > us ? 'dark' : 'quiet'} />
            </HStack>
          ),
        };
      }}
      empty={{
        icon: 'american-football-outline',
        title: 'No matches yet',
        message: 'Results and your minutes appear here after kick-off.',
      }}
    />
  );
}

export function TestsTab({ pathway, onRefresh }: Props): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <PillBody refreshControl={refreshControl}>
      {seriesOf(pathway.tests).map((series) => (
        <SeriesCard key={testKey(series)} series={series} />
      ))}
      {pathway.tests.length === 0 && (
        <EmptyState
          icon="speedometer-outline"
          title="No test results yet"
          message="Sprint times, lifts and other results appear here when your coach records them."
        />
      )}
    </PillBody>
  );
}
