import { parseAppConfig } from '../../src/config/appConfig.ts';

test('defaults to the local server in development', () => {
    const config = parseAppConfig({ environment: 'development' });

    expect(config.apiUrl).toBe('http://localhost:3000');
});

test('uses apiUrl for links when linkUrl is not set', () => {
    const config = parseAppConfig({ environment: 'production', apiUrl: 'https://api.ambocard.app' });

    expect(config.linkUrl).toBe('https://api.ambocard.app');
});

test('removes a trailing slash', () => {
    const config = parseAppConfig({ environment: 'staging', apiUrl: 'https://staging.ambocard.app/' });

    expect(config.apiUrl).toBe('https://staging.ambocard.app');
});

test('throws for an unknown environment', () => {
    expect(() => parseAppConfig({ environment: 'qa', apiUrl: 'https://ambocard.app' })).toThrow('at environment');
});

test.each([
    undefined,
    '',
    'ambocard.app',
    'http://ambocard.app',
    'https://localhost:3000',
    'https://192.168.1.20',
    'https://api.example.com',
    'https://ambocard.test',
])('throws for apiUrl=%s in a release build', (apiUrl) => {
    expect(() => parseAppConfig({ environment: 'production', apiUrl })).toThrow('at apiUrl');
});
