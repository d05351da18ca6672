import http from 'node:http';

import { listenOnLoopback } from '../../services/network';
import { ACCOUNTS, expect, PdfDocument, test } from '../harness';

async function printHtml(backend, html) {
  const response = await fetch(`${backend.previewUrl}/dev/pdf`, { method: 'POST', body: html });
  return new PdfDocument(Buffer.from(await response.arrayBuffer()));
}

test('the inbox lists the sign-in code that the server emailed', async ({ backend, signIn }) => {
  await signIn(ACCOUNTS.admin);

  const messages = await (await fetch(`${backend.previewUrl}/dev/inbox`)).json();

  expect(messages).toMatchObject([
    { to: ACCOUNTS.admin.email, signInCode: expect.stringMatching(/^\d{6}$/) },
  ]);
});

test('the inbox refuses a request from another origin', async ({ backend }) => {
  const headers = { Origin: 'http://localhost:1' };

  const response = await fetch(`${backend.previewUrl}/dev/inbox`, { headers });

  expect(response.status).toBe(403);
});

test('printing returns the text and the pages of the HTML', async ({ backend }) => {
  const pdf = await printHtml(backend, '<p>Città</p><p style="break-before: page">Novák</p>');

  expect(pdf).toMatchObject({ text: 'Città Novák', pageCount: 2 });
});

test('printing makes no request for an image with an HTTP address', async ({ backend }) => {
  const requestedUrls = [];
  const imageServer = http.createServer((request, response) => {
    requestedUrls.push(request.url);
    response.end();
  });
  const port = await listenOnLoopback(imageServer, 0);

  await printHtml(backend, `<img src="http://127.0.0.1:${port}/photo.png">`);
  imageServer.close();

  expect(requestedUrls).toEqual([]);
});
