import type { ProgramColour } from '@gainline/shared/people/program';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { kitColors } from '@/constants/kit-colors';
import { useAllRows } from '@/hooks/store/use-rows';

const SIZE = 40;

const drawings = {
  shirt: {
    body: 'M14 4h12l7 3 6 10-6.5 3.5L31 18v17a2 2 0 0 1-2 2H11a2 2 0 0 1-2-2V18l-1.5 2.5L1 17 7 7z',
    trim: 'M14.5 4.5 17 10l3-2.5 3 2.5 2.5-5.5',
  },
  shield: {
    body: 'M20 1.5 36 6v14c0 9-7 15-16 18.5C11 35 4 29 4 20V6z',
    trim: 'M8 9.5 20 6l12 3.5',
  },
};

interface Props {
  drawing: keyof typeof drawings;
  letters: string;
  /** In place of the program's own. */
  colour?: ProgramColour;
}

/** Decoration: the name that it stands for is always beside it. */
function Emblem({ drawing, letters, colour }: Props): ReactElement {
  const [program] = useAllRows('programs');
  const { body, trim } = drawings[drawing];
  return (
    <Box aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 40 40">
        <Path d={body} fill={kitColors[colour ?? program?.colour ?? 'green']} />
        <Path d={trim} fill="none" stroke={colors.inverse} strokeWidth={1.5} />
      </Svg>
      <Text variant="value" color="inverse" allowFontScaling={false} style={styles.letters}>
        {letters}
      </Text>
    </Box>
  );
}

function monogram(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => [...word][0] ?? []);
  return `${initials[0] ?? ''}${initials.slice(1).at(-1) ?? ''}`;
}

export function Shirt({ name, colour }: { name: string; colour?: ProgramColour }): ReactElement {
  return <Emblem drawing="shirt" letters={monogram(name)} colour={colour} />;
}

/** It bears the age grade, such as U14, or else the team's initials. */
export function Shield({ name }: { name: string }): ReactElement {
  return <Emblem drawing="shield" letters={/\bU\d\d?\b/i.exec(name)?.[0] ?? monogram(name)} />;
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE },
  letters: { position: 'absolute', top: 11, left: 0, right: 0, fontSize: 15, textAlign: 'center' },
});
