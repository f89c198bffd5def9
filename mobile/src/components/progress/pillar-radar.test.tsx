import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { render, screen } from '@testing-library/react-native';
import { PillarRadar } from './pillar-radar';

const allAt = (level: number) => Object.fromEntries(defaultPillars.map(({ key }) => [key, level]));

test('a screen reader hears every band and how it moved', () => {
  render(
    <PillarRadar
      pillars={defaultPillars}
      bands={{ ...allAt(3), skills: 5, teamship: 2 }}
      earlierBands={allAt(3)}
    />,
  );
  expect(screen.getByRole('img').props['aria-label']).toBe(
    'Bands out of 5. Skills 5, up 2. Game sense 3. Athleticism 3. Mindset 3. Self-care 3. Teamship 2, down 1.',
  );
});
