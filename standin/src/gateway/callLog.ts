import type { Instant } from '@weather-prep/core';

import { operationsOf } from '../operations.ts';
import type { Operation, Target } from '../operations.ts';

/** A simulated week makes far too many calls to keep them all. */
const CALLS_KEPT = 1000;

export interface Call {
  operation: Operation;
  at: Instant;
  query: Record<string, string>;
}

export interface CallCounter {
  /** How many calls arrived, answered or not. */
  calls(target?: Target): number;
  /** The latest calls, oldest first. */
  recentCalls(target?: Target): Call[];
  resetCalls(): void;
}

interface CallLog extends CallCounter {
  record(operation: Operation, query: URLSearchParams, at: Instant): void;
}

export const createCallLog = (): CallLog => {
  const counts = new Map<Operation, number>();
  const recent: Call[] = [];
  return {
    record: (operation, query, at) => {
      counts.set(operation, (counts.get(operation) ?? 0) + 1);
      recent.push({ operation, at, query: Object.fromEntries(query) });
      if (recent.length > CALLS_KEPT) recent.shift();
    },
    calls: (target = 'all') =>
      operationsOf(target).reduce(
        (sum, operation) => sum + (counts.get(operation) ?? 0),
        0
      ),
    recentCalls: (target = 'all') => {
      const operations = operationsOf(target);
      return recent.filter(({ operation }) => operations.includes(operation));
    },
    resetCalls: () => {
      counts.clear();
      recent.length = 0;
    },
  };
};
