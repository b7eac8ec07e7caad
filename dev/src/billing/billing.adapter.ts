// The module that BILLING_ADAPTER names in development.
import { dataDirOf, secretIn } from '../data-dir';
import { FakeStore } from './fake.store';

export const createReceiptChecker = (env: NodeJS.ProcessEnv) =>
  new FakeStore(env.AUTH_SECRET ?? secretIn(dataDirOf(env)));
