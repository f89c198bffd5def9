import { seasonsOf, type Season } from '@gainline/shared/season/season';
import { useState, type ReactElement } from 'react';
import { choicesOf } from '@/components/ui/choice';
import { ChoiceField } from '@/components/ui/choice-field';
import { useRows } from '@/hooks/store/use-rows';

/** The chosen season, at first the latest, and the field that changes it where there are several. */
export function useSeasonPicker(): [season: Season, picker: ReactElement | null] {
  const seasons = seasonsOf(useRows());
  const [chosen, choose] = useState<string>();
  const season = seasons.find(({ id }) => id === chosen) ?? seasons[0];
  const picker = (
    <ChoiceField label="Season" options={choicesOf(seasons)} value={season.id} onChange={choose} />
  );
  return [season, seasons.length > 1 ? picker : null];
}
