/** What a coach sees at each band, lowest first, among players of the same age grade. */
export type Descriptors = [string, string, string, string, string];

export interface Rubric {
  key: string;
  name: string;
  descriptors: Descriptors;
}

export interface PillarRubric extends Rubric {
  subAttributes: Rubric[];
}
