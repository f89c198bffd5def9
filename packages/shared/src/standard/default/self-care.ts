import type { PillarRubric } from './rubric';

export const selfCare: PillarRubric = {
  key: 'self-care',
  name: 'Self-care',
  descriptors: [
    'Is learning what a player needs before and after rugby, and leans on adults to guide each step.',
    'Knows the basics of preparing, recovering and speaking up, and follows them with reminders.',
    'Takes the share of responsibility that suits their age: comes ready, recovers sensibly and says when something is wrong.',
    'Keeps good habits through busy weeks, away trips and injuries, and puts health ahead of any one match.',
    'Plans ahead to stay well, asks for help early and makes it normal for teammates to do the same.',
  ],
  subAttributes: [
    {
      key: 'preparation',
      name: 'Preparation',
      descriptors: [
        'Needs a hand to get ready, and is learning what to bring and why the warm-up matters.',
        'Usually has boots, mouthguard and drink, and completes the warm-up when someone leads it.',
        'Sorts out the kit they have, is ready to start once they arrive and does each warm-up exercise properly.',
        'Still prepares fully after a late arrival, a change of plan or a long wait on the bench.',
        'Has a routine of their own, injury-prevention exercises included, and helps others get ready once it is done.',
      ],
    },
    {
      key: 'food-and-drink',
      name: 'Food and drink',
      descriptors: [
        'Is learning that food and water give the energy to play, and drinks when a coach calls a break.',
        'Can say what helps before and after rugby, and sometimes needs a prompt to have a snack or fill a bottle.',
        'Eats enough to train with energy, drinks without being told and refuels afterwards.',
        'Thinks ahead for early starts, hot days and tournaments, and tells an adult if eating or drinking enough is difficult.',
        'Fuels well for any day with the food available, takes questions to a qualified adult and never judges what others eat.',
      ],
    },
    {
      key: 'rest-and-recovery',
      name: 'Rest and recovery',
      descriptors: [
        'Is finding out how sleep and rest days help, and joins a cool-down when guided through it.',
        'Notices when they are tired and will say so if asked. Tends to skip recovery when left to it.',
        'Cools down, takes rest days and tells coaches about the other sport they play.',
        'Speaks up when exams, work or fixtures pile up, and agrees a lighter week before tiredness takes over.',
        'Maps out hard and easy days with their coaches, protects their sleep and treats rest as part of training.',
      ],
    },
    {
      key: 'speaking-up',
      name: 'Speaking up about health',
      descriptors: [
        'Is learning the signs of concussion and injury, and that it is always right to stop and tell an adult.',
        'Knows that a suspected concussion means coming off and staying off. Answers honestly when asked about pain or worries.',
        'Reports any head knock, injury or illness straight away without being asked, and follows the return-to-play plan.',
        'Speaks up just as quickly when it means missing a big match, and never rushes a step of their return.',
        'Looks out for others as well as themselves, fetching an adult at once if a teammate seems dazed, hurt or low.',
      ],
    },
  ],
};
