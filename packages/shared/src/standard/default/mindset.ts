import type { PillarRubric } from './rubric';

export const mindset: PillarRubric = {
  key: 'mindset',
  name: 'Mindset',
  descriptors: [
    'Gets involved when a task feels familiar, and is finding the confidence to try harder ones with encouragement.',
    'Works and listens well on good days. A mistake or a distraction can still take them out of the session for a while.',
    'Brings steady effort, takes feedback on board and moves on from errors, as well as can be expected at their age.',
    'Stays calm, positive and on task when losing, tired or left out of the starting side.',
    'Drives their own improvement and seeks out challenge. Their approach lifts the way that others train.',
  ],
  subAttributes: [
    {
      key: 'effort',
      name: 'Effort',
      descriptors: [
        'Joins in with the activities they enjoy most, and needs encouragement to keep going in the others.',
        'Works hard when a coach is near or the game is going well, and eases off at other times.',
        'Gives honest effort to every part of training and matches without being asked.',
        'Keeps chasing and working when the match looks lost, the weather is foul or nobody is watching.',
        'Volunteers for the unglamorous work week after week, and knows when going harder helps and when to rest.',
      ],
    },
    {
      key: 'learning',
      name: 'Learning from feedback',
      descriptors: [
        'Is getting used to feedback, and takes it in best as one point at a time in a quiet word.',
        'Listens and tries a change straight away. Usually needs reminding of it at the next session.',
        'Can name what they are working on, asks when unsure and carries a correction into the next week.',
        'Takes hard feedback with an open mind, and sticks with a new technique through the stage where it feels worse.',
        'Reviews their own game honestly, brings a plan to the coach and follows it until the change shows in matches.',
      ],
    },
    {
      key: 'composure',
      name: 'Composure',
      descriptors: [
        'Feels mistakes and decisions keenly, and gets back into the game with time and a supportive word.',
        'Recovers from a setback after a few minutes, though may go quiet or try too hard in the meantime.',
        'Has a way to reset, such as a breath or a word, and is ready for the next play after an error.',
        'Asks for the ball again after a costly mistake, and keeps a level head when provoked.',
        'Is at their clearest in the tensest moments. Teammates visibly settle when this player speaks or takes charge.',
      ],
    },
    {
      key: 'focus',
      name: 'Focus',
      descriptors: [
        'Follows short instructions, and is learning to keep their attention on the game when the ball is far away.',
        'Concentrates while directly involved. Can switch off in queues, huddles and stoppages.',
        'Listens first time, starts tasks promptly and stays alert for the length of a session or match.',
        'Remembers calls and details despite noise or tiredness, and is ready for the quick tap or throw.',
        'Gives every repetition a purpose, notices details that others miss and draws a drifting group back to the task.',
      ],
    },
  ],
};
