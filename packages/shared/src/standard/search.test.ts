import { expect, test } from 'vitest';
import { defaultPillars } from './default-standard';
import { searchStandard } from './search';

const found = (query: string) =>
  searchStandard(defaultPillars, query).map(
    ({ title, bands }) => `${title}: ${bands.map(({ level }) => level).join('')}`,
  );

test('a name finds all five of its bands, and a label narrows them', () => {
  expect(found('TACKLE')).toContain('Skills · Tackle: 12345');
  expect(found('tackle building')).toContain('Skills · Tackle: 12');
});

test("a descriptor's words find that band alone", () => {
  expect(found('rushing defence wet')).toEqual(['Skills · Catch and pass: 4']);
  expect(found('zebra')).toEqual([]);
});
