import { DELETED_APP_NAME, endpointPath, endpoints } from '@turnabout/shared';
import { type AnyColumn, sql } from 'drizzle-orm';
import { apps } from '../db/schema';

const ICON_PATH = sql`${endpointPath(endpoints.getIcon)}`.inlineParams();

type Labelled = Record<'id' | 'name' | 'iconId' | 'deletedAt', AnyColumn>;

/** Selects an `AppLabel` from `apps` or an alias of it. */
export const appLabelColumns = <Table extends Labelled>(app: Table) => {
  const id: Table['id'] = app.id;
  const deletedName = sql`${DELETED_APP_NAME}`.inlineParams();
  return {
    id,
    name: sql<string>`case when ${app.deletedAt} is null then ${app.name} else ${deletedName} end`,
    iconUrl: sql<string | null>`${ICON_PATH} || ${app.iconId}`,
  };
};

/** Selects an `App`: what anyone who can see the listing may know. */
export const appColumns = {
  ...appLabelColumns(apps),
  ownerId: apps.ownerId,
  packageName: apps.packageName,
  testLink: apps.testLink,
  description: apps.description,
  category: apps.category,
  status: apps.status,
  admission: apps.admission,
  groupLink: apps.groupLink,
  needs: apps.needs,
  boostUntil: apps.boostUntil,
  createdAt: apps.createdAt,
};
