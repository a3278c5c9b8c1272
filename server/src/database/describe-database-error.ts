import { DrizzleQueryError } from 'drizzle-orm';

/** Returns the driver's reason for a failure, for the operator's terminal. */
export function describeDatabaseError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeDatabaseError(error.cause);
  // A host name with several addresses fails with an AggregateError whose own message is empty.
  if (error instanceof AggregateError) return describeDatabaseError(error.errors[0]);

  const reason = error instanceof Error ? error.message : String(error);
  return `Cannot use the database at DATABASE_URL: ${reason}`;
}
