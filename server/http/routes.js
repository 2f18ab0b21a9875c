// A route is declared once, as data, and both the router and the OpenAPI document are made from it:
//
//   method, path, summary   `path` is below /api, with `:name` parameters
//   access                  'user' (the default), 'operator', 'public' or 'local'
//   params, query, headers, body   zod objects. A parameter that does not fit is a 404, the rest 422
//   accepts                 the media type of a body that is not JSON; `before` reads it
//   before                  Express middleware, run once access is granted
//   status, response        200 unless given; a zod schema of the answer, for the document
//   produces                the media type of an answer that is not JSON
//   refusals                the codes that it may answer by status: {409: ['vehicle_exists']}
//   catalogue               true where it shows nobody's own data, so that a token checked within
//                           the last second is taken on trust
//   handle({user, params, query, headers, body, req, res})   returns the answer, or sends it itself
import express from 'express';
import { requireSameMachine } from './local.js';
import { Refusal, invalid, notFound, unauthorised } from './refusal.js';

const MAX_JSON_BYTES = 100 * 1024;
const MAX_LOCAL_JSON_BYTES = 10 * 1024 * 1024;
const MAX_FAULTS_NAMED = 20;

/** The parsed value, or a 422 that names each field at fault. */
export function validated(schema, value, place = 'body') {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const faults = error.issues
    .slice(0, MAX_FAULTS_NAMED)
    .map((issue) => [issue.path.join('.') || place, issue.message]);
  throw invalid(Object.fromEntries(faults.reverse()));
}

function readInput(route, req) {
  const params = route.params?.safeParse(req.params);
  if (params?.error) throw notFound('record');
  return {
    params: params?.data,
    query: route.query && validated(route.query, req.query, 'query'),
    headers: route.headers && validated(route.headers, req.headers, 'headers'),
    body: route.body && validated(route.body, req.body ?? {}),
  };
}

function guardFor(route, { accounts, limits }) {
  const { access = 'user' } = route;
  if (access === 'local') return requireSameMachine;
  return async (req, res, next) => {
    const user = access === 'public' ? null : await accounts.authenticate(req, route);
    await limits.countRequest(user?.id ?? req.ip, res);
    if (access !== 'public' && !user) throw unauthorised();
    if (access === 'operator') {
      if (!user.operator) throw new Refusal(403, 'forbidden', 'This is for operators only.');
      await accounts.recordAction(user, route, req, res);
    }
    res.locals.user = user;
    next();
  };
}

function requireJson(req, res, next) {
  if (req.is('json') !== false || req.headers['content-length'] === '0') return next();
  throw new Refusal(415, 'malformed_request', 'Send the body as application/json.');
}

function readersFor(route) {
  if (!route.body || route.accepts) return route.before ?? [];
  const limit = route.access === 'local' ? MAX_LOCAL_JSON_BYTES : MAX_JSON_BYTES;
  return [requireJson, express.json({ limit }), ...(route.before ?? [])];
}

export function createRouter(routes, guards) {
  const router = express.Router();
  for (const route of routes) {
    router[route.method](
      route.path,
      guardFor(route, guards),
      ...readersFor(route),
      async (req, res) => {
        const input = readInput(route, req);
        res.status(route.status ?? 200);
        const answer = await route.handle({ ...input, user: res.locals.user, req, res });
        if (res.headersSent) return;
        if (answer === undefined) res.end();
        else if (route.produces) res.type(route.produces).send(answer);
        else res.json(answer);
      },
    );
  }
  router.use(() => {
    throw notFound('route');
  });
  return router;
}
