import { drillLibrary, drillsNamed, setDrillRemoved } from '@gainline/shared/schedule/library';
import type { Drill } from '@gainline/shared/schedule/session';
import type { ReactElement } from 'react';
import { dotted } from '@/components/ui/dotted';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Rows } from '@/components/ui/row';
import { showToast } from '@/components/ui/toast';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';

const MOST_OFFERED = 3;

interface Props {
  typed: string;
  onPick: (drill: Drill) => void;
}

/** The library's drills that match a name as it is typed. */
export function LibraryOffers({ typed, onPick }: Props): ReactElement | null {
  const record = useRecord();
  const library = drillLibrary(useRows());
  const offers = typed.trim() ? drillsNamed(library, typed).slice(0, MOST_OFFERED) : [];
  if (offers.length === 0) return null;

  const remove = async (drill: Drill) => {
    if (!(await record(setDrillRemoved(drill, true)))) return;
    const undo = () => record(setDrillRemoved(drill, false));
    showToast(`${drill.name} has left the library`, 'neutral', undo);
  };
  return (
    <Rows>
      {offers.map((drill) => (
        <Row
          key={drill.name}
          icon="book-outline"
          title={drill.name}
          caption={dotted(`${drill.minutes} min`, drill.equipment)}
          spokenLabel={`Use ${drill.name}, ${drill.minutes} min`}
          chevron={false}
          onPress={() => onPick(drill)}
          action={
            <IconButton
              icon="trash-outline"
              iconSize={20}
              label={`Remove ${drill.name} from the library`}
              onPress={() => remove(drill)}
            />
          }
        />
      ))}
    </Rows>
  );
}
