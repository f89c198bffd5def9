import { ageOn } from '@gainline/shared/people/age';
import type { Player } from '@gainline/shared/people/player';
import type { Team } from '@gainline/shared/people/team';
import { dotted } from '@/components/ui/dotted';

/** Such as "Fly-half · 18 · U18", with the age that the player is on `day`. */
export function identityLine(
  player: Player,
  team: Pick<Team, 'name'> | undefined,
  day: string,
): string {
  return dotted(player.position, ageOn(day, player.dob), team?.name);
}
