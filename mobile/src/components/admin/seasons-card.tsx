import { day } from '@gainline/shared/protocol/fields';
import { seasonNameSchema, seasonsOf, type Season } from '@gainline/shared/season/season';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useCorrectSeason } from '@/api/admin';
import { dateInFull } from '@/components/progress/dates';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { dotted } from '@/components/ui/dotted';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row, Rows } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/components/ui/use-form';
import { useRows } from '@/hooks/store/use-rows';

export function SeasonsCard(): ReactElement {
  const seasons = seasonsOf(useRows()).filter(({ id }) => id);
  const [opened, open] = useState<Season>();
  return (
    <Card title="Seasons">
      <Rows>
        <Row
          icon="trophy-outline"
          title="Start a new season"
          caption="Move each team's players and coaches up"
          onPress={() => router.push('/admin/season')}
        />
        {seasons.map((season) => (
          <Row
            key={season.id}
            icon="calendar-outline"
            title={season.name}
            caption={dotted(
              season.startsAt > 0 && `From ${dateInFull(season.startsAt)}`,
              season.endsAt < Infinity && `Ended ${dateInFull(season.endsAt - 1)}`,
            )}
            onPress={() => open(season)}
          />
        ))}
      </Rows>
      {opened && <SeasonSheet opened={opened} onClose={() => open(undefined)} />}
    </Card>
  );
}

const formSchema = z.object({ name: seasonNameSchema, startsOn: day });

function SeasonSheet({ opened, onClose }: { opened: Season; onClose: () => void }) {
  const correct = useCorrectSeason();
  const before = { name: opened.name, startsOn: format(opened.startsAt, 'yyyy-MM-dd') };
  const form = useForm(formSchema, before);
  const submit = form.submit(({ name, startsOn }) =>
    correct({
      id: opened.id,
      name: name === before.name ? undefined : name,
      startsAt: startsOn === before.startsOn ? undefined : parseISO(startsOn).getTime(),
    }).then(onClose),
  );
  return (
    <FormSheet
      title="Edit season"
      saveLabel="Save season"
      form={form}
      onSave={submit}
      onClose={onClose}
    >
      <TextField label="Name" {...form.field('name')} />
      {opened.startsAt > 0 && <DateField label="First day" {...form.field('startsOn')} />}
    </FormSheet>
  );
}
