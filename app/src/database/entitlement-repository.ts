import type { Entitlement } from '../domain/entitlement';
import type { Database } from './database';
import { entitlementTable } from './schema';

export function getOrCreateEntitlement(
  database: Database,
  createInstallId: () => string,
): Entitlement {
  const [storedEntitlement] = database.select().from(entitlementTable).all();
  if (storedEntitlement) return storedEntitlement;

  const entitlement: Entitlement = {
    installId: createInstallId(),
    status: 'locked',
    purchaseCode: null,
    paymentRef: null,
    checkoutUrl: null,
    updatedAt: new Date().toISOString(),
  };
  database.insert(entitlementTable).values(entitlement).run();
  return entitlement;
}

export function updateEntitlement(database: Database, entitlement: Entitlement): void {
  database.update(entitlementTable).set(entitlement).run();
}
