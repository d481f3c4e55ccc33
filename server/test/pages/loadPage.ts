import { parse } from 'node-html-parser';

/** Returns the response with its parsed `document`, and the visible `text` of its body on one line. */
export async function loadPage(server, url, headers) {
    const response = await server.inject({ url, headers });
    const document = parse(response.body);

    return { ...response, document, text: document.querySelector('body').textContent.replace(/\s+/g, ' ') };
}

export function listLinkUrls({ document }) {
    return document.querySelectorAll('a').map((link) => link.getAttribute('href'));
}
