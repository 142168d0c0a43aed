/** The API without HTTP or a database, for screen tests and the pipeline. It has one balance. */
import type { ApiClient, ConversionQuery, JobResponse, Schemas } from '../../src/api/apiClient';
import {
  FREE_LIMITS,
  INITIAL_CREDIT_STATE,
  PRO_LIMITS,
  type LedgerEntry,
  type Plan,
} from '../../src/domain/credits';
import { AppError } from '../../src/domain/errors';
import { BYTES_PER_MEGABYTE } from '../../src/domain/limits';
import { parseMarkup } from '../../src/domain/markup';
import {
  countCharacters,
  estimateOcrOperations,
  estimateTranslation,
} from '../../src/domain/segments/estimate';
import { translateMarkup } from '../fake-model/fakeTranslation';

type Submission = Pick<ConversionQuery, 'jobId' | 'attempt'>;
type ChunkResults = Partial<Pick<Schemas['Chunk'], 'blocks' | 'pages'>>;

/** Each item is one chunk. `runItem` returns null for a failure. */
interface Work {
  itemIds: string[];
  runItem(itemId: string): ChunkResults | null;
  countOperations(itemIds: string[]): number;
}

interface StoredJob {
  response: JobResponse;
  work: Work;
  attemptItemIds: string[];
  deliveredIds: Set<string>;
}

const UNLIMITED = 1_000_000;
const LIMITS = {
  free: FREE_LIMITS,
  pro_monthly: PRO_LIMITS,
  pro_yearly: PRO_LIMITS,
  unlimited: { allowance: UNLIMITED, maxOpsPerRequest: UNLIMITED, maxFileMegabytes: UNLIMITED },
};

export class InMemoryServer implements ApiClient {
  balance = 0;
  /** While false, every call rejects with `server_unavailable`. */
  isReachable = true;
  /** How many chunks finish for each response. */
  chunksPerResponse = Infinity;
  /** Returning null fails the block. */
  translate: (markup: string, request: Schemas['TranslationRequest']) => string | null = (
    markup,
    request,
  ) => translateMarkup(markup, request.targetLang);
  /** The blocks of every page that cloud OCR reads; null fails the page. */
  recognizedBlocks: Schemas['RecognizedBlock'][] | null = [];
  /** The result of every conversion; while null, conversion is unavailable. */
  convertedPdf: Uint8Array | null = null;
  readonly translationRequests: Schemas['TranslationRequest'][] = [];
  private readonly jobs = new Map<string, StoredJob>();
  private readonly ledger: LedgerEntry[] = [];

  constructor(private plan: Plan | 'unlimited' = 'free') {
    this.grantAllowance();
  }

  async syncCredits(): Promise<Schemas['CreditState']> {
    this.assertReachable();
    const { maxOpsPerRequest, maxFileMegabytes } = LIMITS[this.plan];
    const isFree = this.plan === 'free';
    return {
      ...INITIAL_CREDIT_STATE,
      deviceId: 'in-memory',
      plan: this.plan === 'unlimited' ? 'pro_monthly' : this.plan,
      freeRemaining: isFree ? this.balance : 0,
      monthlyRemaining: isFree ? 0 : this.balance,
      entitlementState: isFree ? null : 'active',
      maxFileBytes: maxFileMegabytes * BYTES_PER_MEGABYTE,
      maxOpsPerRequest,
    };
  }

  async listLedger(): Promise<Schemas['LedgerPage']> {
    this.assertReachable();
    return { entries: [...this.ledger].reverse(), nextCursor: null };
  }

  async verifyPurchase(purchase: Schemas['PurchaseRequest']): Promise<Schemas['CreditState']> {
    this.assertReachable();
    if (!purchase.purchaseToken.startsWith('dev:')) {
      throw new AppError('purchase_failed', 'purchaseToken does not start with "dev:"');
    }
    if (this.plan === 'free') {
      this.plan = purchase.productId;
      this.grantAllowance();
    }
    return this.syncCredits();
  }

  async submitTranslation(request: Schemas['TranslationRequest']): Promise<JobResponse> {
    this.translationRequests.push(request);
    const markupById = new Map(request.blocks.map(({ id, text }) => [id, text]));
    const sourceLanguage = request.sourceLang === 'auto' ? null : request.sourceLang;
    return this.submitJob(request, request.missingBlockIds, {
      itemIds: [...markupById.keys()],
      runItem: (id) => {
        const text = this.translate(markupById.get(id) ?? '', request);
        return text === null ? null : { blocks: [{ id, text }] };
      },
      countOperations: (ids) => {
        const texts = ids.map((id) => {
          const plainText = parseMarkup(markupById.get(id) ?? '', []).text;
          return { plainText, characterCount: countCharacters(plainText) };
        });
        return estimateTranslation(texts, sourceLanguage, request.targetLang).operationCount;
      },
    });
  }

  async submitOcr(request: Schemas['OcrRequest']): Promise<JobResponse> {
    return this.submitJob(request, request.missingPageIds, {
      itemIds: request.pages.map((page) => page.id),
      runItem: (id) => this.recognizedBlocks && { pages: [{ id, blocks: this.recognizedBlocks }] },
      countOperations: (ids) => estimateOcrOperations(ids.length),
    });
  }

  async submitConversion(query: ConversionQuery): Promise<JobResponse> {
    if (!this.convertedPdf) throw new AppError('conversion_unavailable', 'convertedPdf is null');
    const work: Work = {
      itemIds: ['pdf'],
      runItem: () => ({}),
      countOperations: (ids) => ids.length,
    };
    return this.submitJob(query, null, work);
  }

  async getJobPdf(jobId: string): Promise<Uint8Array> {
    this.getStoredJob(jobId);
    if (!this.convertedPdf) throw new AppError('not_found', 'convertedPdf is null');
    return this.convertedPdf;
  }

  async getJob(jobId: string): Promise<JobResponse> {
    const { response, work, attemptItemIds, deliveredIds } = this.getStoredJob(jobId);
    const pendingChunks = response.chunks.filter((chunk) => chunk.status === 'pending');
    for (const chunk of pendingChunks.slice(0, this.chunksPerResponse)) {
      const results = work.runItem(attemptItemIds[chunk.index]);
      Object.assign(chunk, results, { status: results ? 'done' : 'failed' });
      if (results) deliveredIds.add(attemptItemIds[chunk.index]);
    }
    if (response.status === 'running' && pendingChunks.length <= this.chunksPerResponse) {
      const hasFailure = response.chunks.some((chunk) => chunk.status === 'failed');
      response.status = hasFailure ? 'partial' : 'done';
      response.failureCode = hasFailure ? 'invalid_model_output' : null;
    }
    return { ...response, chunks: response.chunks.map((chunk) => ({ ...chunk })) };
  }

  async acknowledgeJob(jobId: string, attempt: number): Promise<JobResponse> {
    const { response, work, deliveredIds } = this.getStoredJob(jobId);
    if (attempt < response.attempt) return { ...response, chunks: [] };
    if (response.status === 'running') {
      Object.assign(response, { status: 'partial', failureCode: 'cancelled' });
    }
    response.chunks = [];
    this.setCharge(response, work.countOperations([...deliveredIds]));
    return { ...response };
  }

  private submitJob(
    { jobId, attempt }: Submission,
    missingIds: string[] | null | undefined,
    work: Work,
  ): Promise<JobResponse> {
    this.assertReachable();
    const previous = this.jobs.get(jobId);
    if (previous && attempt <= previous.response.attempt) return this.getJob(jobId);
    const opsCharged = previous?.response.opsCharged ?? 0;
    const cost = work.countOperations(work.itemIds);
    if (cost > LIMITS[this.plan].maxOpsPerRequest) {
      throw new AppError('request_over_cap', `cost=${cost} is over the cap of plan=${this.plan}`);
    }
    if (cost - opsCharged > this.balance) {
      throw new AppError('insufficient_balance', `cost=${cost} is over balance=${this.balance}`);
    }
    const attemptItemIds = missingIds ?? work.itemIds;
    const chunks = attemptItemIds.map((_, index): Schemas['Chunk'] => ({
      index,
      status: 'pending',
      blocks: [],
      pages: [],
    }));
    const response: JobResponse = {
      jobId,
      attempt,
      status: 'running',
      failureCode: null,
      opsCharged,
      chunks,
    };
    const deliveredIds = previous?.deliveredIds ?? new Set();
    this.jobs.set(jobId, { response, work, attemptItemIds, deliveredIds });
    this.setCharge(response, cost);
    return this.getJob(jobId);
  }

  private getStoredJob(jobId: string): StoredJob {
    this.assertReachable();
    const job = this.jobs.get(jobId);
    if (!job) throw new AppError('not_found', `No job has jobId=${jobId}`);
    return job;
  }

  private setCharge(response: JobResponse, opsCharged: number): void {
    const delta = response.opsCharged - opsCharged;
    if (delta !== 0) this.addLedgerEntry(delta < 0 ? 'charge' : 'refund', delta, response.jobId);
    response.opsCharged = opsCharged;
  }

  private grantAllowance(): void {
    this.balance = 0;
    const reason = this.plan === 'free' ? 'grant_free' : 'grant_monthly';
    this.addLedgerEntry(reason, LIMITS[this.plan].allowance, null);
  }

  private addLedgerEntry(reason: LedgerEntry['reason'], delta: number, jobId: string | null): void {
    this.balance += delta;
    this.ledger.push({
      id: this.ledger.length + 1,
      reason,
      delta,
      jobId,
      at: new Date().toISOString(),
    });
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new AppError('server_unavailable', 'isReachable is false');
  }
}
