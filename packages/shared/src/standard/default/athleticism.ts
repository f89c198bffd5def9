import type { PillarRubric } from './rubric';

export const athleticism: PillarRubric = {
  key: 'athleticism',
  name: 'Athleticism',
  descriptors: [
    'Is learning to run, land, brace and change direction with control, and joins in best in short bursts.',
    'Moves well when fresh and in set exercises. Form and pace fade as the session goes on.',
    'Meets the running and contact demands of their position and age grade for a whole match.',
    'Keeps speed, balance and good body shape through long passages of play and into the final minutes.',
    'Moves with a control and repeated effort that stand out in the age grade, and keeps improving on their own bests.',
  ],
  subAttributes: [
    {
      key: 'speed',
      name: 'Speed',
      descriptors: [
        'Runs mostly at one pace, and is learning to lean, drive the arms and push away from a standing start.',
        'Shows a clear change of gear in sprint practice, but takes a while to find it in a game.',
        'Gets off the mark promptly and keeps up with players of the same position and age grade.',
        'Accelerates sharply with the ball in hand, off the ground or on the turn, and wins most races that matter.',
        'Times bursts and changes of pace so well that they make breaks and cover tackles few in their position can reach.',
      ],
    },
    {
      key: 'agility',
      name: 'Agility and balance',
      descriptors: [
        'Slows almost to a stop to turn, and is working on steady landings and staying on their feet.',
        'Steps neatly round cones and off a favoured foot. Can lose balance when reacting to an opponent.',
        'Stops, turns and steps off either foot under control, and lands softly from a jump.',
        'Reacts to a late change of direction in a tight space, and stays balanced after a bump or on slippery ground.',
        'Links steps, spins and jumps with hardly any loss of speed, leaving good opponents wrong-footed.',
      ],
    },
    {
      key: 'strength-and-control',
      name: 'Strength and control',
      descriptors: [
        'Is learning to squat, lunge, push and brace, with a coach guiding each position.',
        'Holds a flat back and a steady trunk in exercises, and loses that shape when a partner pushes back.',
        'Keeps a strong, safe body position in contact with players at a similar stage of growth.',
        'Stays low and keeps the legs driving through repeated contacts, even when starting from an awkward position.',
        'Wins contests through timing, leverage and leg drive. Their form in strength work is the one others are shown.',
      ],
    },
    {
      key: 'stamina',
      name: 'Stamina',
      descriptors: [
        'Works in short spells with breathers between them, and is building up to a full session.',
        'Keeps up through the early part of a match, then takes longer to get back into position.',
        'Lasts their full playing time at the pace of the age grade, and is ready again after each stoppage.',
        'Backs up one hard effort with another: tackles, gets up and chases, even late in a fast match.',
        'Sets the tempo from first whistle to last, and is still making extra runs when those around them have slowed.',
      ],
    },
  ],
};
