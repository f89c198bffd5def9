import type { PillarRubric } from './rubric';

export const teamship: PillarRubric = {
  key: 'teamship',
  name: 'Teamship',
  descriptors: [
    'Is settling into the group, and takes part most easily beside people they already know.',
    'Gets on with teammates and helps when asked. Is starting to think about what the team needs.',
    'Is a teammate others can count on: talks, includes people and shows the respect expected in their age grade.',
    'Puts the team first and backs others up when results, selection or tempers make that hard.',
    'Makes the squad a better place to be, with or without a title. Others play better and feel they belong around them.',
  ],
  subAttributes: [
    {
      key: 'communication',
      name: 'Communication',
      descriptors: [
        'Responds when spoken to, and is building the confidence to call or signal for the ball.',
        'Calls for the ball and repeats team calls, though the message can come late or stop when play speeds up.',
        'Gives early, clear information to the players next to them, and acts on what they hear back.',
        'Keeps messages short, calm and useful when out of breath or defending for a long spell.',
        'Links one part of the team to another, finds the right words for each person and makes room for quieter voices.',
      ],
    },
    {
      key: 'supporting-others',
      name: 'Supporting teammates',
      descriptors: [
        'Is mostly busy with their own game, and is beginning to notice when a teammate could use a hand.',
        'Celebrates good play and encourages friends. Is learning to do the same for the rest of the squad.',
        'Works willingly with any partner, thanks others for unseen work and helps a new player join in.',
        'Is first to a teammate who has made a mistake, and backs the player picked ahead of them.',
        'Notices who is being left out and brings them in. Challenges unkind talk or takes it to an adult.',
      ],
    },
    {
      key: 'respect',
      name: 'Respect',
      descriptors: [
        'Is learning how rugby treats referees, opponents and volunteers, and follows a good example when shown one.',
        'Is polite and plays fair most of the time. Frustration sometimes shows, and a reminder puts it right.',
        'Accepts decisions without comment, plays within the spirit of the game and thanks opponents and officials.',
        'Stays courteous after a harsh call or a heavy defeat, and is gracious after a big win.',
        'Guards the good name of the team on the pitch, off it and online, and quietly stops others from crossing the line.',
      ],
    },
    {
      key: 'responsibility',
      name: 'Responsibility',
      descriptors: [
        'Is getting to know what the team has agreed, and does a small job when someone shares it with them.',
        'Takes a turn at team jobs when asked, and usually lets a coach know if they cannot come.',
        'Does what they said they would, gives notice of absences and helps clear up unprompted.',
        'Owns their part when things go wrong, and takes on an unfamiliar role because the team needs it.',
        'Leads a group or a huddle well, holds friends kindly to what was agreed and gives others their turn to lead.',
      ],
    },
  ],
};
