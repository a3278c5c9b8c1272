import type { Purchase } from '../database/schema';
import type { TransitionError, TransitionResult } from '../purchases/operator-repository';

/** Prints one row for each payment reference, with no credential. */
export function printPurchases(purchases: Purchase[]): void {
  if (purchases.length === 0) {
    console.log('No purchases found');
    return;
  }
  console.log(formatRow('REFERENCE', 'STATUS', 'CREATED', 'AMOUNT'));
  for (const { paymentRef, status, createdAt, formattedPrice } of purchases) {
    console.log(formatRow(paymentRef, status, createdAt.toISOString(), formattedPrice));
  }
}

export function printTransitionResult(result: TransitionResult): void {
  if (result.isErr()) {
    printFailure(describeTransitionError(result.error));
    return;
  }
  const { paymentRef, formattedPrice, status, purchaseCode } = result.value;
  console.log(`Purchase ${paymentRef} (${formattedPrice}) is ${status}`);
  if (purchaseCode) console.log(`Purchase code: ${purchaseCode}`);
}

/** Prints `message` to stderr and sets the exit code to 1. */
export function printFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function formatRow(paymentRef: string, status: string, createdAt: string, amount: string): string {
  return paymentRef.padEnd(11) + status.padEnd(9) + createdAt.padEnd(26) + amount;
}

function describeTransitionError(error: TransitionError): string {
  switch (error.kind) {
    case 'unknown-reference':
      return `No purchase has the reference ${error.paymentRef}`;
    case 'invalid-transition':
      return `Purchase ${error.paymentRef} is ${error.from} and cannot be ${error.to}`;
  }
}
