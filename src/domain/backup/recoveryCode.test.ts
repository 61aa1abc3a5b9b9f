import fc from 'fast-check';
import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

const keyArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 });

function assertForEveryKey(assertCode) {
  const property = fc.property(keyArbitrary, (key) => {
    assertCode(formatRecoveryCode(key), key);
  });
  fc.assert(property, { seed: 1 });
}

it('has seven groups of four unambiguous characters', () => {
  assertForEveryKey((code) => expect(`${code} `).toMatch(/^([0-9A-HJKMNP-TV-Z]{4} ){7}$/));
});

it('decodes to its key', () => {
  assertForEveryKey((code, key) => expect(parseRecoveryCode(code).key).toEqual(key));
});

it.each([
  ['lower case', (code) => code.toLowerCase()],
  ['no spaces', (code) => code.replaceAll(' ', '')],
  ['dashes and line breaks', (code) => ` ${code.replaceAll(' ', ' –\n-')} `],
  [
    'homoglyphs',
    (code) => code.replaceAll('0', 'O').replace('1', 'l').replace('1', 'I').replace('V', 'u'),
  ],
])('decodes with %s', (_name, retypeCode) => {
  assertForEveryKey((code, key) => expect(parseRecoveryCode(retypeCode(code)).key).toEqual(key));
});

it('detects one wrong character at any index', () => {
  assertForEveryKey((code) => {
    [...code.replaceAll(' ', '')].forEach((character, index, characters) => {
      const mistypedCode = characters.with(index, character === 'A' ? 'B' : 'A').join('');
      expect(parseRecoveryCode(mistypedCode).error).toMatch(/typo/);
    });
  });
});

it('detects two swapped characters', () => {
  const code = formatRecoveryCode(new Uint8Array(16).fill(7));

  expect(parseRecoveryCode(code[1] + code[0] + code.slice(2)).error).toMatch(/typo/);
});

it('counts the characters of an incomplete code', () => {
  expect(parseRecoveryCode('ABCD EF').error).toBe('A recovery code has 28 characters. This has 6.');
});

it('refuses a symbol', () => {
  expect(parseRecoveryCode('ABC?').error).toBe('A recovery code has only letters and numbers.');
});
