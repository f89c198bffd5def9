import { markup } from './markup';

test('text stays text in elements and attributes, and nested markup stays markup', () => {
  const name = `<b>"O'Hara" & co`;
  const escaped = '&#60;b&#62;&#34;O&#39;Hara&#34; &#38; co';
  expect(markup`<p title="${name}">${[markup`<i>${name}</i>`, 0, false, undefined]}</p>`.html).toBe(
    `<p title="${escaped}"><i>${escaped}</i>0</p>`,
  );
});
