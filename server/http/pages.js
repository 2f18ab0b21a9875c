// Serves the web builds: the console at /console/ and the app everywhere else.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';

const HASHED_NAME = /[.-][\w-]{8,}\.(js|css|ttf|png)$/;

function singlePage(workspace) {
  const root = fileURLToPath(new URL(`../../${workspace}/dist`, import.meta.url));
  const files = express.static(root, {
    setHeaders(res, file) {
      res.set('Cache-Control', HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  function page(req, res, next) {
    if (req.method !== 'GET' || /\.\w+$/.test(req.path)) return next();
    if (existsSync(`${root}/index.html`)) {
      return res.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
    }
    res.status(404).type('text').send('The web pages are not built. `npm start` builds them.');
  }
  return [files, page];
}

export const createPages = () =>
  express
    .Router()
    .use(compression())
    .use('/console', singlePage('console'))
    .use(singlePage('mobile'));
