import { z } from 'zod';
import { BUILD_STAMP } from '../buildStamp.js';
import { isSameMachine } from './local.js';
import { describeApi } from './openapi.js';

/** The routes that describe the service itself, followed by the features' routes. */
export function withServiceRoutes(featureRoutes, { db, settings }) {
  let document;
  const routes = [
    ...featureRoutes,
    {
      method: 'get',
      path: '/health',
      access: 'public',
      summary: 'Whether the server and its database are ready',
      response: z.object({ status: z.literal('ok'), sandbox: z.boolean(), build: z.string() }),
      async handle() {
        await db.one('SELECT 1');
        return { status: 'ok', sandbox: settings.sandbox, build: BUILD_STAMP };
      },
    },
    {
      method: 'get',
      path: '/health/ping',
      access: 'public',
      status: 204,
      summary: 'An empty answer, for the app to see that it is online',
      handle() {},
    },
    {
      method: 'get',
      path: '/health/config',
      access: 'public',
      summary: 'The settings that the app and the console need',
      response: z.object({
        sandbox: z.boolean(),
        sandboxControls: z.boolean(),
        signIn: z.enum(['fixed', 'password']),
        climateWording: z.enum(['compensated', 'contribution']),
        co2GramsPerHour: z.int(),
        commissionBasisPoints: z.int(),
        mapTileUrl: z.string().nullable(),
        build: z.string(),
      }),
      handle: ({ req }) => ({
        sandbox: settings.sandbox,
        sandboxControls: settings.sandbox && isSameMachine(req),
        signIn: settings.sandbox ? settings.sandboxSignIn : 'password',
        climateWording: settings.climateWording,
        co2GramsPerHour: settings.co2GramsPerHour,
        commissionBasisPoints: settings.commissionBasisPoints,
        mapTileUrl: settings.mapTileUrl ?? null,
        build: BUILD_STAMP,
      }),
    },
    {
      method: 'get',
      path: '/openapi.json',
      access: 'public',
      summary: 'This document',
      handle: () => (document ??= describeApi(routes, BUILD_STAMP)),
    },
  ];
  return routes;
}
