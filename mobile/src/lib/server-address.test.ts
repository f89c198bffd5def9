import { serverAddressSchema } from './server-address';

test.each([
  ['gainline.example.org', 'https://gainline.example.org'],
  [' HTTPS://Gainline.Example.org/ ', 'https://gainline.example.org'],
  ['https://gainline.example.org/sign-in?next=/players', 'https://gainline.example.org'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('the address %j is read as %s', (typed, origin) => {
  expect(serverAddressSchema.parse(typed)).toBe(origin);
});

test.each(['', 'my club', 'ftp://example.org', 'coach@example.org'])('%j is refused', (typed) => {
  expect(serverAddressSchema.safeParse(typed).error?.issues[0].message).toMatch(
    /your club's address/,
  );
});
