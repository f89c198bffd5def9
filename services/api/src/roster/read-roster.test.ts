import { listLimits, noChoices, obstaclesIn } from '@gainline/shared/imports/list';
import { playersToAdd, squadPreviewSchema } from '@gainline/shared/imports/squad';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { workbook } from '../lists/testing/workbook';
import { readRoster } from './read-roster';

async function read(file: string | Uint8Array, choices = {}) {
  const bytes = typeof file === 'string' ? strToU8(file) : file;
  const roster = await readRoster(bytes, { ...noChoices, ...choices }, '2027-01-06');
  const preview = squadPreviewSchema.parse({ ...roster, newTeams: [] });
  const rowNotes = preview.rows.flatMap(({ row, notes }) =>
    notes.map((note) => `Row ${row}: ${note}`),
  );
  return {
    ...preview,
    players: playersToAdd(preview),
    problems: obstaclesIn(preview),
    notes: [...preview.notes, ...rowNotes],
  };
}
const saying = (row: number | null, words: RegExp) =>
  expect.stringMatching(new RegExp(`${row ? `^Row ${row}: .*` : ''}${words.source}`));
const inOrder = (dateOrder: string) => ({ answers: { dateOrder } });

const list = `Name,Date of birth,Email,Position
Zoë Lefèvre,2010-05-02,zoe@example.com,Prop
Oisín D'Arcy,2009-10-27,,`;
const squad = [
  { name: 'Zoë Lefèvre', dob: '2010-05-02', email: 'zoe@example.com', position: 'Prop' },
  { name: "Oisín D'Arcy", dob: '2009-10-27', email: null, position: null },
];

describe('a squad list', () => {
  it.each<[string, string | Uint8Array]>([
    ['as plain CSV', list],
    ['in Windows-1252', iconv.encode(list, 'windows-1252')],
    ['in UTF-16 with tabs', iconv.encode(list.replaceAll(',', '\t'), 'utf-16')],
    ['with a title and semicolons', `Colts, autumn\n\n${list.replaceAll(',', ';')}\n;;;\n`],
    ['with a sep= line', `sep=;\r\n${list.replaceAll(',', ';')}`],
    [
      'with word-processor typography',
      list.normalize('NFD').replace("'", '’').replace(' L', '\u00a0L'),
    ],
    ['with sub-headings and a total', `${list.replace('\nO', '\nBacks\nO')}\nTotal,2`],
    ['with a player pasted twice', `${list}\n${list}`],
    [
      'with split names and parents',
      "#,Surname,Name,Parent name,D.O.B.,Mum's email,Player's e-mail,Pos\n1,Lefèvre,Zoë,Ann,2/5/10,ann@example.com,ZOE@example.com,Prop\n2,D'Arcy,Oisín,Pat,27/10/09,pat@example.com,n/a,TBC\n3",
    ],
    [
      'with parents under a group heading',
      `Player,,,,Guardian,\nName,Born,Email,Position,Name,Email\n"Lefèvre, Zoë",2 May 2010,zoe@example.com,Prop,Ann,ann@example.com\n"D'Arcy, Oisín",27 Oct 2009,,,Pat,pat@example.com`,
    ],
    [
      'as a workbook with date cells',
      workbook({
        Cover: [['Colts']],
        Squad: [
          ['Player', 'DOB', 'Email', 'Position'],
          ['Zoë Lefèvre', 40300, 'zoe@example.com', 'Prop'],
          ["Oisín D'Arcy", 40113],
        ],
      }),
    ],
  ])('reads the same %s', async (_, file) => {
    expect(await read(file)).toMatchObject({ players: squad, problems: [] });
  });

  it('in Windows-1250 keeps its letters', async () => {
    const names = [
      'Łukasz Wiśniewski',
      'Paweł Dąbrowski',
      'Michał Zieliński',
      'Krzysztof Woźniak',
      'Przemysław Kowalczyk',
      'Grzegorz Szymański',
    ];
    const lines = ['Name,DOB,Position', ...names.map((name) => `${name},2010-05-03,Prop`)];
    const { players } = await read(iconv.encode(lines.join('\r\n'), 'windows-1250'));
    expect(players.map(({ name }) => name)).toEqual(names);
  });

  it('shows how each column was read', async () => {
    const { columns } = await read(
      'Forename,Surname,DOB,Contact email\nMere,Na,2010-05-02,a@example.com',
    );
    expect(columns.map(({ readAs }) => readAs)).toEqual([
      'firstName',
      'lastName',
      'dob',
      'ignored',
    ]);
  });

  it("leaves out a parent's address that was typed in the player's column too", async () => {
    const roster = await read(
      'Name,DOB,Email,Parent email\nMere Hall,2010-05-02,ann@example.com,Ann@example.com',
    );
    expect(roster).toMatchObject({ players: [{ email: null }], notes: [saying(2, /parent/)] });
  });

  it('finds two columns under a title, with spaces round the separator', async () => {
    const { players } = await read('Colts\nAutumn, 2026\nName ; DOB\n"Mere Hall" ; 2010-05-02');
    expect(players).toMatchObject([{ name: 'Mere Hall', dob: '2010-05-02' }]);
  });

  it('points out half a name', async () => {
    const { notes } = await read('First name,Last name,DOB\nMere,,2010-05-02');
    expect(notes).toEqual([saying(2, /only one of/)]);
  });

  it('names each problem by the row that a spreadsheet shows', async () => {
    const { problems } = await read(
      [
        'Colts\n\nName,DOB,Email,Position',
        'Mere Hall,2010-05-02',
        ',2010-05-02',
        'Kit Rao',
        'Kit Rao,2010-02-30',
        'Kit Rao,2027-05-02',
        'Kit Rao,2010-05-02,kit at home',
        `${'K'.repeat(81)},2010-05-02,,${'P'.repeat(41)}`,
        'Kit Rao,2010-05-02,,Prop,Hooker',
        'mere hall,2010-05-02,,Wing',
      ].join('\n'),
    );
    expect(problems).toEqual([
      saying(5, /name is missing/),
      saying(6, /birth is missing/),
      saying(7, /"2010-02-30" cannot be read/),
      saying(8, /Check the year/),
      saying(9, /not one e-mail/),
      saying(10, /over 80/),
      saying(10, /over 40/),
      saying(11, /more values/),
      saying(12, /also in row 4/),
    ]);
  });

  it('points out other sheets, and dates that a spreadsheet may have swapped', async () => {
    const rows = [
      ['Name', 'DOB'],
      ['Mere Hall', 40300],
      ['Kit Rao', '27/10/2009'],
    ];
    const { notes } = await read(workbook({ U16: rows, U18: rows }));
    expect(notes).toEqual([saying(null, /Only the sheet "U16"/), saying(null, /swapped/)]);
  });

  it.each<[string, string | Uint8Array, RegExp]>([
    ['is empty', '', /empty/],
    ['has no headings', 'Mere Hall,2010-05-02', /which column holds the name/],
    ['has no birth dates', 'Name,Age\nMere Hall,16', /holds the date of birth/],
    ['has no players', 'Name,DOB\n', /nothing below/],
    ['leaves a quote open', 'Name,DOB\n"Mere Hall,2010-05-02\nKit', /quotation mark in row 2/],
    ['is an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /\.xls/],
    ['is cut short', workbook({ Squad: [['Name']] }).subarray(0, 99), /damaged/],
    ['is too large', new Uint8Array(listLimits.bytes + 1), /2 MB/],
    ['has too many rows', 'a,b\n'.repeat(5001), /5,000 rows/],
    ['has too many players', `Name,DOB${'\nKit Rao,2010-05-02'.repeat(1001)}`, /1,000 players/],
    ['unpacks too large', zipSync({ 'xl/a.xml': new Uint8Array(4 * 1024 * 1024) }), /3 MB/],
    ['has a cell far away', workbook({ Squad: [['Name']] }, { firstRow: 900_000_000 }), /cells/],
    ['has too many columns', `Name,DOB${',a'.repeat(300)}`, /256 columns/],
    ['has 164,000 columns', `Name,DOB${','.repeat(164_000)}a`, /cells/],
    [
      'repeats one long text',
      workbook(
        { Squad: Array(400).fill(Array(20).fill({ shared: 0 })) },
        { sharedTexts: ['é '.repeat(100_000)] },
      ),
      /2 MB of text/,
    ],
  ])('is refused when it %s', async (_, file, cause) => {
    expect(await read(file)).toMatchObject({ players: [], problems: [saying(null, cause)] });
  });
});

describe('whose details a column holds', () => {
  const kit = { name: 'Kit Rao', dob: '2010-11-23', email: null };

  it.each([
    ['Name,Email,Child,DOB\nAnn Rao,ann@example.com,Kit Rao,23/11/2010', '2'],
    ['Name,Email,Junior,DOB\nAnn Rao,ann@example.com,Kit Rao,23/11/2010', '2'],
    ["Name,Email,Child's name,DOB\nAnn Rao,ann@example.com,Kit Rao,23/11/2010", '2'],
    ['Name,Email,Name of mini,DOB\nAnn Rao,ann@example.com,Kit Rao,23/11/2010', '2'],
    [
      'First,Last,Email,Child first name,Child surname,DOB\nAnn,Hall,ann@example.com,Kit,Rao,23/11/2010',
      '3,4',
    ],
  ])('is asked where two could name the player: %j', async (file, name) => {
    expect(await read(file)).toMatchObject({
      players: [],
      problems: [saying(null, /names the player/)],
    });
    expect((await read(file, { answers: { name } })).players).toMatchObject([kit]);
  });

  it('is not asked where both name the same person', async () => {
    const file =
      'Name,First name,Last name,Club name,Town,DOB\n"Rao, Kit",Kit,Rao,Old Boys,Port Ellen,23/11/2010';
    expect(await read(file)).toMatchObject({ players: [kit], problems: [] });
  });

  it.each([
    'Name,DOB,Email,Contact 1\nKit Rao,23/11/2010,ann@example.com,Ann Rao <ann@example.com>',
    'Name,DOB,Contact 1,Email\nKit Rao,23/11/2010,Ann Rao,ann@example.com',
    "Child's name,DOB,Email\nKit Rao,23/11/2010,ann@example.com",
    "Timestamp,Email address,What is the player's name?,Date of birth?\n1/9/2026 9:00,ann@example.com,Kit Rao,23/11/2010",
    'Player,DOB,Account first name,Email\nKit Rao,23/11/2010,Ann,ann@example.com',
    'Name,DOB,Email,E-mail\nKit Rao,23/11/2010,ann@example.com,kit@example.com',
    'Name,DOB,Email\nKit Rao,23/11/2010,ann@example.com\nJai Rao,14/01/2013,ann@example.com',
  ])("never makes a parent's address the player's: %j", async (file) => {
    const { players, notes } = await read(file);
    expect(players[0]).toMatchObject(kit);
    expect(notes).not.toEqual([]);
  });

  it('is set by the admin in any language, and where there are no headings', async () => {
    const columns = ['lastName', 'firstName', 'dob'].map((readAs, index) => ({ index, readAs }));
    for (const top of ['Effectif\nNom;Prénom;Né le\n', '']) {
      const file = `${top}Rao;Kit;23/11/2010`;
      expect((await read(file)).problems).toEqual([saying(null, /Say which column/)]);
      expect(await read(file, { columns })).toMatchObject({ players: [kit], problems: [] });
    }
  });
});

describe('a row', () => {
  it('is left out, with a note, unless it is a player', async () => {
    const roles = [
      'Player',
      'Head coach',
      'Player/Coach',
      'Prop',
      'Forwards coach',
      'Bénévole',
      '',
      'Player',
      'Parent of player',
      'Scrum-half coach',
      'Non-player',
    ];
    const lines = roles.map((role, at) => `Kit ${'ABCDEFGHIJK'[at]} (c),2001-05-02,${role}`);
    const { players, notes } = await read(['Name,DOB,Role', ...lines].join('\n'));
    expect(players.map(({ name }) => name)).toEqual(['Kit A', 'Kit C', 'Kit D', 'Kit G', 'Kit H']);
    expect(notes).toContainEqual(saying(3, /"Head coach"/));
  });

  it('is the same player as another that differs only in accents', async () => {
    const { players } = await read('Name,DOB\nZoé Hall,2010-05-02\nZoe Hall,2010-05-02');
    expect(players).toMatchObject([{ name: 'Zoé Hall' }]);
  });

  it('can be corrected or unticked', async () => {
    const choices = {
      corrections: [{ row: 2, field: 'dob', value: '28 Feb 2010' }],
      ticks: [{ row: 3, ticked: false }],
    };
    const roster = await read('Name,DOB\nKit Rao,2010-02-30\nMere Hall,soon', choices);
    expect(roster).toMatchObject({ players: [{ dob: '2010-02-28' }], problems: [] });
  });
});

describe('a date of birth', () => {
  it.each([
    '27/10/2009',
    '10/27/09',
    '27.10.2009',
    '2009/10/27',
    '20091027',
    '27-Oct-09',
    '27OCT2009',
    '40113',
    'Tuesday, 27th of October 2009',
    'Oct. 27, 2009',
    '2009-10-27T00:00:00Z',
    '10/27/2009 12:00 AM',
    '27 October 2009 (aged 17)',
    '(2009-10-27) 27 October 2009 (age 17)[4]',
    '27 octobre 2009',
  ])('can be written %s', async (text) => {
    expect((await read(`Name;DOB\nKit Rao;${text}`)).players).toMatchObject([
      { dob: '2009-10-27' },
    ]);
  });

  it('falls in the last century when a two-digit year lies ahead', async () => {
    expect((await read('Name,DOB\nKit Rao,5/5/94')).players).toMatchObject([{ dob: '1994-05-05' }]);
  });

  it('is never guessed when the day and month could be either way round', async () => {
    const file = 'Name,DOB\nKit Rao,02/05/2010';
    expect(await read(file)).toMatchObject({
      players: [],
      problems: [saying(null, /row 2 .*day or the month/)],
    });
    expect((await read(file, inOrder('day-first'))).players).toMatchObject([{ dob: '2010-05-02' }]);
    expect((await read(file, inOrder('month-first'))).players).toMatchObject([
      { dob: '2010-02-05' },
    ]);
  });

  it('follows the order that its heading states', async () => {
    const { players } = await read('Name,DOB (mm/dd/yyyy)\nKit Rao,02/05/2010');
    expect(players).toMatchObject([{ dob: '2010-02-05' }]);
  });

  it('is questioned when the list mixes both orders', async () => {
    const { problems } = await read('Name,DOB\nKit Rao,27/10/2009\nMere Hall,10/27/2009');
    expect(problems).toEqual([saying(null, /Row 2 has the day first, but row 3/)]);
  });
});
