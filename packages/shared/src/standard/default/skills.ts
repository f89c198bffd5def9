import type { PillarRubric } from './rubric';

export const skills: PillarRubric = {
  key: 'skills',
  name: 'Skills',
  descriptors: [
    'Is learning to catch, pass and tackle, and does them best at a gentle pace with a coach alongside.',
    'Shows sound technique in drills. In matches it comes and goes once opponents get close.',
    'Performs the core skills of their age grade and position at match pace, and errors are the exception.',
    'Technique holds when tired, rushed or in bad weather, and works on both sides of the body.',
    'Has a range of skills rare in the age grade and makes the hard ones look simple. Coaches ask them to demonstrate.',
  ],
  subAttributes: [
    {
      key: 'catch-and-pass',
      name: 'Catch and pass',
      descriptors: [
        'Catches a gentle pass against the chest, and stops or turns to send the ball on.',
        'Catches in the hands and passes on the move to their favoured side. The other way, the ball tends to loop or dip.',
        'Reaches early for the ball and puts it in front of a runner, left or right, without breaking stride.',
        'Runs straight, draws a defender and still finds the target, even with a wet ball or a rushing defence.',
        'Picks the short, long or late pass that puts a teammate through, and turns a poor pass into a good one in a single movement.',
      ],
    },
    {
      key: 'tackle',
      name: 'Tackle',
      descriptors: [
        'Is building confidence in contact. Practises head position and the arm wrap from kneeling or at walking pace.',
        'Tackles safely in one-on-one drills. In games, tends to plant the feet early and reach with the arms.',
        'Gets close with eyes open, makes contact low with the head to the side, wraps and completes most tackles.',
        'Stays low and legal on either shoulder against quick feet or late in the match, and is straight back in the line.',
        'Chooses the right safe tackle for each carrier, stops them on the gain line and often gives the team a chance to win the ball.',
      ],
    },
    {
      key: 'carry-and-ruck',
      name: 'Carry and ruck',
      descriptors: [
        'Is learning to hold the ball securely, fall safely and place it back towards the team.',
        'Keeps the ball in light contact and knows to join a ruck from behind. Often arrives upright or is slow to place it.',
        'Uses footwork before contact and places the ball long. In support, comes through the gate and stays on their feet.',
        'Goes forward and gives clean ball with two defenders on them. Moves a rival off the ball safely, with a bind and a flat back.',
        'Makes quick ball nearly every time, judging in an instant whether to offload, clear out, compete or stay out of the ruck.',
      ],
    },
    {
      key: 'position-skills',
      name: 'Position skills',
      descriptors: [
        'Is trying out the special jobs of a position, such as scrummaging, throwing, lifting, kicking or fielding kicks.',
        'Can do the main job of their position unopposed, given time to set up and a reminder of the key points.',
        'Follows the same routine each time and delivers their set-piece, kicking or back-field job in most matches.',
        'Lands the throw, holds the scrum shape or makes the kick or catch when it is contested and the result depends on it.',
        'Adjusts their technique mid-match to the opponent or the wind, and can cover the special jobs of a second position.',
      ],
    },
  ],
};
