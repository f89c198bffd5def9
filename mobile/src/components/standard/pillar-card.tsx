import type { Pillar, SubAttribute } from '@gainline/shared/standard/pillar';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Divider } from '@/components/ui/layout';
import { RowBody, Rows, rowStyles } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Box, Touchable } from '@/components/ui/primitives';
import { BandLadder } from './band-ladder';

/** A pillar's five bands, above its sub-attributes, which open to show theirs. */
export function PillarCard({ pillar }: { pillar: Pillar }): ReactElement {
  return (
    <Card>
      <Text variant="title" heading={2}>
        {pillar.name}
      </Text>
      <BandLadder bands={pillar.bands} />
      {pillar.subAttributes.length > 0 && (
        <>
          <Divider />
          <Text variant="overline">Sub-attributes</Text>
          <Rows>
            {pillar.subAttributes.map((sub) => (
              <Branch key={sub.key} sub={sub} />
            ))}
          </Rows>
        </>
      )}
    </Card>
  );
}

function Branch({ sub }: { sub: SubAttribute }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Box>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={rowStyles.row}>
        <RowBody title={sub.name} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      {open && <BandLadder bands={sub.bands} />}
    </Box>
  );
}
