import { athleticism } from './default/athleticism';
import { gameSense } from './default/game-sense';
import { mindset } from './default/mindset';
import type { Descriptors } from './default/rubric';
import { selfCare } from './default/self-care';
import { skills } from './default/skills';
import { teamship } from './default/teamship';
import type { Band, Pillar } from './pillar';

function toBands([starting, building, reliable, strong, standard]: Descriptors): Band[] {
  return [
    { level: 1, label: 'Starting', descriptor: starting },
    { level: 2, label: 'Building', descriptor: building },
    { level: 3, label: 'Reliable', descriptor: reliable },
    { level: 4, label: 'Strong under pressure', descriptor: strong },
    { level: 5, label: 'Sets the standard', descriptor: standard },
  ];
}

const rubrics = [skills, gameSense, athleticism, mindset, selfCare, teamship];

/** The Standard that a new program starts with. It is model-written and meant to be adapted. */
export const defaultPillars: Pillar[] = rubrics.map((pillar, index) => ({
  key: pillar.key,
  name: pillar.name,
  order: index + 1,
  bands: toBands(pillar.descriptors),
  subAttributes: pillar.subAttributes.map(({ key, name, descriptors }) => ({
    key,
    pillarKey: pillar.key,
    name,
    bands: toBands(descriptors),
  })),
}));
