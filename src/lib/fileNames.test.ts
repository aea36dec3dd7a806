import { sanitizeFileName } from './fileNames';

it.each([
  ['Quote für Zoë.pdf', 'Quote für Zoë.pdf'],
  ['../../session.json', '_.._session.json'],
  ['100%\n#1?.csv', '100___1_.csv'],
  ['..', 'file'],
])('sanitizes %j to %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

it('shortens a long name to the file system limit and keeps its extension', () => {
  const fileName = sanitizeFileName(`${'😀'.repeat(200)}.xlsx`);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName.endsWith('😀.xlsx')).toBe(true);
});
