import { expect, test } from 'vitest';
import { notationOf } from './notation';

const tests = {
  jump: { name: 'Broad jump', unit: 'cm' },
  sprint: { name: '40 m sprint', unit: 'secs' },
  bronco: { name: 'BRONCO', unit: 's' },
  row: { name: '2 km row', unit: 'm:ss' },
  yoYo: { name: 'Yo-Yo IR1', unit: 'm' },
};

test.each([
  ['jump', '5,4', 5.4, '5.4 cm'],
  ['jump', '.5', 0.5, '0.5 cm'],
  ['jump', '0,125', 0.125, '0.125 cm'],
  ['jump', '-3', -3, '-3 cm'],
  ['sprint', '5.45', 5.45, '5.45 s'],
  ['sprint', '1:05.3', 65.3, '1:05.3'],
  ['bronco', '4:55', 295, '4:55'],
  ['bronco', '5.05', 305, '5:05'],
  ['row', '7,00', 420, '7:00'],
  ['yoYo', '5.1', 40, '5.1 (40 m)'],
  ['yoYo', '14.1', 480, '14.1 (480 m)'],
  ['yoYo', '16,4', 1240, '16.4 (1240 m)'],
  ['yoYo', '23.8', 3640, '23.8 (3640 m)'],
  ['yoYo', '1240', 1240, '16.4 (1240 m)'],
])(
  '%s: "%s" is stored as %d, shown as "%s", and can be typed again',
  (name, typed, value, shown) => {
    const { read, show, write } = notationOf(tests[name]);
    expect([read(typed), show(value), read(write(value))]).toEqual([value, shown, value]);
  },
);

test.each([
  ['jump', ['', 'quick', '4:55', '1e3', '1,200', '1.2.3']],
  ['bronco', ['455', '4:75', '4.5', '-4:55']],
  ['yoYo', ['16.9', '12.4', '10.1', '16', '1250']],
])('%s refuses what could be misread', (name, typed) => {
  expect(typed.filter((each) => notationOf(tests[name]).read(each) !== undefined)).toEqual([]);
});
