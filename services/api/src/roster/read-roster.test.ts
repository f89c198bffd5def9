import { type DateOrder, MAX_ROSTER_BYTES, rosterSchema } from '@gainline/shared/people/roster';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { readRoster } from './read-roster';

const read = async (file: string | Uint8Array, dateOrder?: DateOrder) =>
  rosterSchema.parse(
    await readRoster(typeof file === 'string' ? strToU8(file) : file, {
      dateOrder,
      today: '2027-01-06',
    }),
  );
const saying = (row: number | null, words: RegExp) => ({
  row,
  message: expect.stringMatching(words),
});

const list = `Name,Date of birth,Email,Position
Zoë Lefèvre,2010-05-02,zoe@example.com,Prop
Oisín D'Arcy,2009-10-27,,`;
const squad = [
  { name: 'Zoë Lefèvre', dob: '2010-05-02', email: 'zoe@example.com', position: 'Prop' },
  { name: "Oisín D'Arcy", dob: '2009-10-27', email: null, position: null },
];

/** Numbers are written as date cells. */
function workbook(sheets: Record<string, (string | number)[][]>, firstRow = 1): Uint8Array {
  const cell = (value: string | number, at: string) =>
    typeof value === 'number'
      ? `<c r="${at}" s="1"><v>${value}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const row = (cells: (string | number)[], index: number) =>
    `<row r="${index + firstRow}">${cells.map((value, column) => cell(value, `${'ABCDEFGH'[column]}${index + firstRow}`)).join('')}</row>`;
  const names = Object.keys(sheets);
  const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${types}"><sheets>${names.map((name) => `<sheet name="${name}" r:id="${name}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${types}/styles" Target="styles.xml"/>${names.map((name) => `<Relationship Id="${name}" Type="${types}/worksheet" Target="${name}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name) => [
        `xl/${name}.xml`,
        `<worksheet><sheetData>${sheets[name]!.map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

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
    expect(players).toMatchObject([{ row: 4, name: 'Mere Hall', dob: '2010-05-02' }]);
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
    expect(notes).toEqual([saying(null, /"U18" is left out/), saying(null, /swapped/)]);
  });

  it.each<[string, string | Uint8Array, RegExp]>([
    ['is empty', '', /empty/],
    ['has no headings', 'Mere Hall,2010-05-02', /No headings/],
    ['has no birth dates', 'Name,Age\nMere Hall,16', /birth dates/],
    ['has no players', 'Name,DOB\n', /no players/],
    ['has two e-mail columns', 'Name,DOB,Email,E-mail\nMere Hall,2010-05-02', /same thing/],
    ['leaves a quote open', 'Name,DOB\n"Mere Hall,2010-05-02\nKit', /quotation mark in row 2/],
    ['is an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /\.xls/],
    ['is cut short', workbook({ Squad: [['Name']] }).subarray(0, 99), /damaged/],
    ['is too large', new Uint8Array(MAX_ROSTER_BYTES + 1), /2 MB/],
    ['has too many rows', 'a,b\n'.repeat(5001), /5,000 rows/],
    ['has too many players', `Name,DOB${'\nKit Rao,2010-05-02'.repeat(1001)}`, /1,000 players/],
    ['unpacks too large', zipSync({ 'a.xml': new Uint8Array(11 * 1024 * 1024) }), /10 MB/],
    ['has a cell far away', workbook({ Squad: [['Name']] }, 900_000_000), /million cells/],
  ])('is refused when it %s', async (_, file, cause) => {
    expect(await read(file)).toMatchObject({ players: [], problems: [saying(null, cause)] });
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
      needsDateOrder: true,
      players: [],
      problems: [saying(2, /day or the month/)],
    });
    expect((await read(file, 'day-first')).players).toMatchObject([{ dob: '2010-05-02' }]);
    expect((await read(file, 'month-first')).players).toMatchObject([{ dob: '2010-02-05' }]);
  });

  it('follows the order that its heading states', async () => {
    const { players } = await read('Name,DOB (mm/dd/yyyy)\nKit Rao,02/05/2010');
    expect(players).toMatchObject([{ dob: '2010-02-05' }]);
  });

  it('is questioned when the list mixes both orders', async () => {
    const { problems } = await read('Name,DOB\nKit Rao,27/10/2009\nMere Hall,10/27/2009');
    expect(problems).toEqual([saying(3, /row 2 has the day first/)]);
  });
});
