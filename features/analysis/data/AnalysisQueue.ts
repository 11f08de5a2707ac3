import { Mutex } from 'async-mutex';
import { inArray } from 'drizzle-orm';

import type { Schemas } from '@/services/api';
import type { LocalDatabase, Transaction } from '@/services/database';
import {
  type AnalysisRequest,
  analysisRequests,
  type Proposal,
} from '@/services/database/schema/analysis';

import { type RequestContext, selectRequests, updateRequest } from './requests';
import type { RequestOutcome } from './sendRequest';

function createProposal(item: Schemas['ItemProposal'], id: string): Proposal {
  return {
    id,
    status: 'pending',
    name: item.name,
    quantity: item.quantity,
    condition: item.conditionAssessed ? item.condition : null,
    description: item.description,
    confidence: item.confidence,
    isQuantityEdited: false,
    itemId: null,
  };
}

function storeOutcome(transaction: Transaction, id: string, outcome: RequestOutcome) {
  if (outcome.status !== 'answered') return updateRequest(transaction, id, outcome);
  const proposals = outcome.items.map((item) => createProposal(item, transaction.createId()));
  const status = proposals.length > 0 ? 'answered' : 'empty';
  return updateRequest(transaction, id, { status, proposals });
}

/** Sends stored requests. Photos go one at a time, and dictations do not wait behind them. */
export class AnalysisQueue {
  private readonly sendingIds = new Set<string>();
  private readonly mutexes = { photo: new Mutex(), dictation: new Mutex() };
  private isStopped = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly send: (context: RequestContext) => Promise<RequestOutcome>,
  ) {}

  async sendRequests(statuses: AnalysisRequest['status'][]): Promise<void> {
    const contexts = await this.database.read((queries) =>
      selectRequests(queries, inArray(analysisRequests.status, statuses)),
    );
    const idleContexts = contexts.filter(({ request }) => !this.sendingIds.has(request.id));
    await Promise.all(idleContexts.map((context) => this.sendInTurn(context)));
  }

  /** Unanswered requests stay in the database, and the next queue sends them. */
  stop(): void {
    this.isStopped = true;
  }

  private async sendInTurn(context: RequestContext): Promise<void> {
    const { id, mediaId } = context.request;
    this.sendingIds.add(id);
    try {
      await this.mutexes[mediaId ? 'photo' : 'dictation'].runExclusive(async () => {
        if (this.isStopped) return;
        const outcome = await this.send(context);
        if (this.isStopped) return;
        await this.database.write((transaction) => storeOutcome(transaction, id, outcome));
      });
    } finally {
      this.sendingIds.delete(id);
    }
  }
}
