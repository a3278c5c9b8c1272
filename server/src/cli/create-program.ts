import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import { parseDatabaseUrl } from '../config/parse-config';
import { describeDatabaseError } from '../database/describe-database-error';
import { openDatabase } from '../database/open-database';
import { purchaseStatus } from '../database/schema';
import { paymentRefSchema } from '../purchases/identifiers';
import {
  createOperatorRepository,
  type OperatorRepository,
  type PurchaseFilter,
} from '../purchases/operator-repository';
import { printFailure, printPurchases, printTransitionResult } from './output';

const DEFAULT_LIST_LIMIT = 50;

const limitSchema = z.coerce.number('must be a positive integer').int().positive();
const reasonSchema = z.string('must be 1 to 200 characters').trim().min(1).max(200);

export function createProgram(): Command {
  const program = new Command('purchases').description('Manage Swipe Remote purchases');
  const parsePaymentRef = createArgumentParser(paymentRefSchema);
  const referenceArgument = new Argument('<REF>', 'payment reference').argParser(parsePaymentRef);

  program
    .command('list-purchases')
    .description('list purchases, newest first')
    .addOption(
      new Option('--status <STATUS>', 'only this status').choices(purchaseStatus.enumValues),
    )
    .option('--payment-ref <REF>', 'only this payment reference', parsePaymentRef)
    .option('--limit <COUNT>', 'row limit', createArgumentParser(limitSchema), DEFAULT_LIST_LIMIT)
    .action((filter: PurchaseFilter) =>
      runOperation((repository) => repository.listPurchases(filter), printPurchases),
    );

  program
    .command('confirm-payment')
    .description('mark a purchase paid and issue its purchase code')
    .addArgument(referenceArgument)
    .action((paymentRef: string) =>
      runOperation((repository) => repository.confirmPayment(paymentRef), printTransitionResult),
    );

  program
    .command('refuse-payment')
    .description('refuse a purchase that is not paid')
    .addArgument(referenceArgument)
    .requiredOption('--reason <TEXT>', 'shown to the buyer', createArgumentParser(reasonSchema))
    .action((paymentRef: string, { reason }: { reason: string }) =>
      runOperation(
        (repository) => repository.refusePayment(paymentRef, reason),
        printTransitionResult,
      ),
    );

  program
    .command('revoke-code')
    .description('stop the code of a paid purchase from restoring')
    .addArgument(referenceArgument)
    .action((paymentRef: string) =>
      runOperation((repository) => repository.revokeCode(paymentRef), printTransitionResult),
    );

  return program;
}

function createArgumentParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`It ${result.error.issues[0]?.message ?? 'is invalid'}.`);
  };
}

/** Connects only once a command runs, so that `--help` needs no configuration. */
async function runOperation<Output>(
  operation: (repository: OperatorRepository) => Promise<Output>,
  printOutput: (output: Output) => void,
): Promise<void> {
  const databaseUrl = parseDatabaseUrl(process.env);
  if (databaseUrl.isErr()) {
    printFailure(databaseUrl.error.message);
    return;
  }

  const database = openDatabase(databaseUrl.value, printDatabaseError);
  try {
    printOutput(await operation(createOperatorRepository(database)));
  } catch (error) {
    printDatabaseError(error);
  } finally {
    await database.$client.end();
  }
}

function printDatabaseError(error: unknown): void {
  printFailure(describeDatabaseError(error));
}
