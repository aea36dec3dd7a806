import { normalizeBarcode, normalizeCodeText } from './barcode';

describe('normalizeBarcode', () => {
  it.each([
    ['upc_a', '036000291452', '0036000291452'],
    ['ean13', '036000291452', '0036000291452'],
    ['ean13', '0036000291452', '0036000291452'],
    ['code128', '00123', '00123'],
    ['code128', '036000291452', '036000291452'],
    ['code128', ']C10109501101530003', '0109501101530003'],
    ['datamatrix', ']d20109501101530003', '0109501101530003'],
    ['qr', 'AS-004512', 'AS-004512'],
  ])('reads %s %s as %s', (type, text, expected) => {
    expect(normalizeBarcode({ type, text })).toBe(expected);
  });
});

describe('normalizeCodeText', () => {
  it('removes the line break that a keyboard-wedge scanner appends', () => {
    expect(normalizeCodeText('AS-004512\r\n')).toBe('AS-004512');
  });

  it('keeps a leading bracket that is not a symbology identifier', () => {
    expect(normalizeCodeText(']x1-shelf')).toBe(']x1-shelf');
  });
});
