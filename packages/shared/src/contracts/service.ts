import { z } from 'zod';
import { endpoint } from '../http/endpoint';

/** Every reply carries the server's clock in this header, as ISO 8601. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const serviceInfoSchema = z.object({
  phoneSignIn: z.boolean(),
  boostsOnSale: z.boolean(),
  operator: z.object({ name: z.string(), contact: z.string() }),
});
export type ServiceInfo = z.output<typeof serviceInfoSchema>;

export const serviceEndpoints = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 once the server is ready, and 503 otherwise',
    access: 'public',
    reply: z.object({ status: z.literal('ready') }),
  }),
  liveness: endpoint({
    method: 'GET',
    path: '/live',
    summary: 'Answer 200 for as long as the process runs, whatever else is down',
    access: 'public',
    reply: z.object({ status: z.literal('alive') }),
  }),
  serviceInfo: endpoint({
    method: 'GET',
    path: '/meta',
    summary: 'Say what this server offers and who runs it',
    access: 'public',
    reply: serviceInfoSchema,
  }),
};
