import * as fc from 'fast-check';

import { formatServerAddress, normalizeServerAddress, parseSetupLink } from './serverAddress';

const normalizeForRelease = (input: string) => normalizeServerAddress(input, { allowsHttp: false });

describe('normalizeServerAddress', () => {
  it.each([
    ' Portal.Example/apps/flow/ ',
    'Portal.Example/apps/flow',
    'https://Portal.Example/apps/flow/',
    'HTTPS://portal.example:443/apps/flow//',
    'https://portal.example/apps/flow/?utm=mail#top',
  ])('gives %j the canonical form', (input) => {
    expect(normalizeForRelease(input)).toEqual({ serverUrl: 'https://portal.example/apps/flow' });
  });

  it('keeps the port and the case of the base path', () => {
    expect(normalizeForRelease('portal.example:8443/Flow')).toEqual({
      serverUrl: 'https://portal.example:8443/Flow',
    });
  });

  it.each([
    '',
    'https://',
    'portal example',
    'ftp://portal.example',
    'portal.example@other.example',
    'javascript:alert(1)',
    `${'a'.repeat(2000)}.example`,
  ])('refuses invalid input %#', (input) => {
    expect(normalizeForRelease(input)).toHaveProperty('error');
  });

  it('refuses http in a release build', () => {
    expect(normalizeForRelease('http://portal.example')).toEqual({ error: expect.stringMatching(/secure/) });
  });

  it('accepts http in a development build', () => {
    expect(normalizeServerAddress('http://127.0.0.1:8080/harbor/', { allowsHttp: true })).toEqual({
      serverUrl: 'http://127.0.0.1:8080/harbor',
    });
  });

  it('reads a displayed address back as the same server', () => {
    const property = fc.property(fc.webUrl({ validSchemes: ['https'] }), (input) => {
      const result = normalizeForRelease(input);
      fc.pre('serverUrl' in result);
      expect(normalizeForRelease(formatServerAddress(result.serverUrl))).toEqual(result);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('parseSetupLink', () => {
  it('returns the decoded server address', () => {
    const link = 'app.countersign://connect?server=https%3A%2F%2Fportal.example%2Fflow';
    expect(parseSetupLink(link)).toBe('https://portal.example/flow');
  });

  it.each([
    'app.countersign://connect',
    'app.countersign://connect?server=',
    'app.countersign://auth/callback?server=portal.example',
    'https://other.example/connect?server=portal.example',
    'AS-004512',
  ])('ignores %j', (link) => {
    expect(parseSetupLink(link)).toBeNull();
  });
});
