import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFakeConnectivity } from '@ambocard/dev/fakes/fakeConnectivity.ts';
import { createFakeFetch } from '@ambocard/dev/fakes/fakeFetch.ts';

const streamingServer = createServer((_request, response) => response.write('first chunk'));
let url;

beforeAll(async () => {
    await once(streamingServer.listen(0, '127.0.0.1'), 'listening');
    url = `http://127.0.0.1:${streamingServer.address().port}`;
});

afterAll(() => {
    streamingServer.closeAllConnections();
    streamingServer.close();
});

test('streams a response before it ends', async () => {
    const response = await createFakeFetch(createFakeConnectivity())(url);

    const { value } = await response.body.getReader().read();

    expect(new TextDecoder().decode(value)).toBe('first chunk');
});

test('rejects a request while offline', async () => {
    const connectivity = createFakeConnectivity();
    const fetch = createFakeFetch(connectivity);

    connectivity.setOnline(false);

    await expect(fetch(url)).rejects.toThrow('Network request failed');
});

test('fails an open stream when the connection is lost', async () => {
    const connectivity = createFakeConnectivity();
    const response = await createFakeFetch(connectivity)(url);
    const body = response.text();

    connectivity.setOnline(false);

    await expect(body).rejects.toThrow();
});
