import { slotsOf } from '@gainline/shared/match/positions';
import type { SheetPlace } from '@gainline/shared/match/team-sheet';
import { isAdultOn } from '@gainline/shared/people/age';
import { dayOf } from '@gainline/shared/schedule/local-time';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { markup } from '@/components/report/markup';
import { Button } from '@/components/ui/button';
import { dotted } from '@/components/ui/dotted';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { colors } from '@/constants/colors';
import { fonts } from '@/constants/typography';
import type { MatchDay } from '@/hooks/match/use-match-day';
import { usePrint } from '@/lib/print';
import { shareText } from '@/lib/share-link';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';

type Line = SheetPlace & { position?: string };

function sectionsOf({ state }: MatchDay): { title: string; lines: Line[] }[] {
  const slots = slotsOf(state.sheet, state.format.playersASide);
  return [
    {
      title: 'Starters',
      lines: slots.flatMap(({ place, position }) => (place ? { ...place, position } : [])),
    },
    {
      title: 'Bench',
      lines: state.sheet.filter(({ starts }) => !starts).sort((a, b) => a.shirt - b.shirt),
    },
  ].filter(({ lines }) => lines.length > 0);
}

function headingOf({ team, match, event }: MatchDay): [string, string] {
  return [
    `${team.name} v ${match.opponent}`,
    dotted(format(event.start, 'EEE d MMM yyyy, HH:mm'), event.location),
  ];
}

/** A message can be passed on, so it gives a child's first name and initial only. */
function nameInMessage(day: MatchDay, playerId: string): string {
  const player = day.rows.get('players', playerId);
  const name = playerName(day, playerId);
  if (player && isAdultOn(dayOf(day.event.start), player)) return name;
  const [first = '', ...rest] = name.split(' ');
  const [initial] = rest.pop() ?? '';
  return initial ? `${first} ${initial}.` : first;
}

function textOf(day: MatchDay): string {
  const sections = sectionsOf(day).map(({ title, lines }) =>
    [title, ...lines.map(({ shirt, playerId }) => `${shirt} ${nameInMessage(day, playerId)}`)].join(
      '\n',
    ),
  );
  return [headingOf(day).join('\n'), ...sections].join('\n\n');
}

function htmlOf(day: MatchDay): string {
  const [title, details] = headingOf(day);
  const cell = `padding: 5px 12px 5px 0; border-top: 1px solid ${colors.outline}`;
  const row = ({ shirt, playerId, position }: Line) =>
    markup`<tr><td style="${cell}; width: 2em">${shirt}</td><td style="${cell}; width: 55%">${playerName(day, playerId)}</td><td style="${cell}">${position}</td></tr>`;
  const tables = sectionsOf(day).map(
    (section) =>
      markup`<h2>${section.title}</h2><table style="width: 100%; border-collapse: collapse">${section.lines.map(row)}</table>`,
  );
  return markup`<div style="font: 14px ${fonts.regular}, sans-serif; padding: 24px"><h1>${title}</h1><p>${details}</p>${tables}</div>`
    .html;
}

export function ShareTeamSheet({
  day,
  onClose,
}: MatchProps & { onClose: () => void }): ReactElement {
  const print = usePrint(htmlOf(day));
  const text = textOf(day);
  const failed = () => showToast('That did not work. Try again.', 'warning');
  const share = () =>
    shareText(text).then(
      (how) => how === 'copied' && showToast('Team sheet copied', 'success'),
      failed,
    );
  return (
    <Sheet
      title="Share the team sheet"
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="quiet"
            icon="print-outline"
            label="Print"
            onPress={() => print().catch(failed)}
          />
          <Button grow icon="share-outline" label="Share as text" onPress={share} />
        </>
      }
    >
      <Text variant="caption">Under-18s have their full names in print only.</Text>
      {/* A keyboard needs something to focus to scroll the sheet. */}
      <View tabIndex={0}>
        <Text selectable testID="team-sheet-text">
          {text}
        </Text>
      </View>
    </Sheet>
  );
}
