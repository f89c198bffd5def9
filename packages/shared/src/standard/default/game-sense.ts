import type { PillarRubric } from './rubric';

export const gameSense: PillarRubric = {
  key: 'game-sense',
  name: 'Game sense',
  descriptors: [
    'Follows the ball and is learning the shape of the game. Plays best with a voice nearby saying where to go.',
    'Knows their job in a rehearsed move, and looks for guidance once play breaks up.',
    'Looks up, finds a useful position and usually takes a sensible option for their age grade, with or without the ball.',
    'Reads broken play quickly and keeps choosing well when time is short or the score is close.',
    'Sees what is coming a phase or two before others in the age grade, and moves the team to meet it.',
  ],
  subAttributes: [
    {
      key: 'attacking-decisions',
      name: 'Attacking decisions',
      descriptors: [
        'Tends to do the same thing with the ball each time, and is learning to look at the defence first.',
        'Spots a clear gap or overlap in practice games. In matches, often sees it just after it has closed.',
        'Scans before the ball arrives, then runs, passes or kicks to suit what is there. Takes a simple two-on-one.',
        'Keeps two options open until the defender commits, and drops the called move when a better chance appears.',
        'Creates space as well as finding it, using eyes, angles and timing to move defenders where they want them.',
      ],
    },
    {
      key: 'support-play',
      name: 'Support play',
      descriptors: [
        'Often watches after passing, and is learning to stay behind the ball carrier and within reach.',
        'Follows the carrier when play is close by, though sometimes too flat or too far away to take a pass.',
        'Reloads after each phase and offers the carrier a real option, with enough depth to run on to the ball.',
        'Is on the shoulder after a sudden break or turnover, and changes line late to stay available.',
        'Runs to where the ball is going to be. Their lines, decoys included, regularly turn half-breaks into tries.',
      ],
    },
    {
      key: 'defensive-reading',
      name: 'Defensive reading',
      descriptors: [
        'Is drawn towards the ball, and is learning to find a place in the line and an attacker to mark.',
        'Lines up onside and picks out an attacker. Can drift out of step with the players on either side after a few phases.',
        'Keeps their spacing, moves up with the line and covers their own channel or part of the back field.',
        'Judges when to press and when to drift if outnumbered, and is seldom fooled by a decoy runner.',
        'Reads the attack from its set-up and shifts teammates early, so that the threat is shut down before it starts.',
      ],
    },
    {
      key: 'game-awareness',
      name: 'Laws and game awareness',
      descriptors: [
        'Is learning the main laws, such as offside and releasing the ball, and often needs a whistle explained.',
        'Can explain the laws of their age grade. In the rush of a match, still gives away some avoidable penalties.',
        'Stays legal, notices advantage and knows how the team wants to play in each part of the pitch.',
        'Adapts to the referee, the weather, the score and the clock, and stays disciplined on their own try line.',
        'Recognises when the plan is not working and offers one that does. Steers the team through the closing minutes of a tight match.',
      ],
    },
  ],
};
