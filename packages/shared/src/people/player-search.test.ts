import { expect, test } from 'vitest';
import { newPlayer } from './player';
import { byName, searchPlayers } from './player-search';

const squad = Object.entries({
  'Tāne Parata': 'Fly-half',
  'Łukasz Groß': 'Prop',
  'Éamon O’Brien': null,
  'Søren Işık': 'Prop',
  'Finn Walsh': null,
}).map(([name, position]) =>
  newPlayer({ id: name, teamId: 'u18', name, position, dob: '2010-01-01', email: null }),
);

const found = (query: string) => searchPlayers(squad, query).map(({ name }) => name);

test.each([
  ['TANE', 'Tāne Parata'],
  ['gross lukasz', 'Łukasz Groß'],
  ["o'brien", 'Éamon O’Brien'],
  ['obrien', 'Éamon O’Brien'],
  ['soren ISIK', 'Søren Işık'],
  ['Fínn', 'Finn Walsh'],
  ['fly half', 'Tāne Parata'],
])('"%s" finds %s alone', (query, name) => {
  expect(found(query)).toEqual([name]);
});

test('an empty search lists everyone, with accented letters among their plain ones', () => {
  expect(found(' ').map((name) => name[0])).toEqual(['É', 'F', 'Ł', 'S', 'T']);
});

test('teams sort by their age, not by its first digit', () => {
  const teams = ['U10', 'U8', 'Seniors', 'U9'].map((name) => ({ name }));
  expect(teams.sort(byName).map(({ name }) => name)).toEqual(['Seniors', 'U8', 'U9', 'U10']);
});
