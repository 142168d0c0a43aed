import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { MemoryNetworkMonitor } from '../../../dev/memory/memoryServices';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { openSqlJsConnection } from '../../../dev/node/sqlJsConnection';
import { interceptCalls } from '../../../dev/testing/interceptCalls';
import {
  createParagraph,
  getBlockId,
  insertTextDocument,
  listTranslatedTexts,
} from '../../../dev/testing/textDocuments';
import type { ApiClient } from '../../api/apiClient';
import { getBalance } from '../../domain/credits';
import { AppError } from '../../domain/errors';
import { isRefundPending } from '../../domain/jobs';
import { getCreditState } from '../../storage/creditRepository';
import type { SqlConnection } from '../../storage/database';
import { getDocument } from '../../storage/documentRepository';
import { findLatestJob } from '../../storage/jobRepository';
import { listTranslations } from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { deleteDocument } from '../library/deleteDocument';
import { correctBlock } from '../recognize/correctBlock';
import { saveTypedText } from '../review/reviseTranslation';
import {
  resumeTranslations,
  retryTranslation,
  startTranslation,
} from '../translate/translateDocument';
import { translationHandler } from '../translate/translationJob';
import { convertOfficeFile, resumeConversions } from './conversionJob';
import { cancelJob, runJob } from './jobRunner';

/** Three chunks of one operation each, into Arabic. */
const PARAGRAPHS = [1, 2, 3].map((number) => createParagraph(number, 1400));
const TRANSLATIONS = PARAGRAPHS.map((text) => text.toUpperCase());
const POLL_INTERVAL_MS = 500;
const RETRY_DELAY_MS = 10_000;

let imaging: WorkflowContext['imaging'];
let server: InMemoryServer;
let connection: SqlConnection;
let network: MemoryNetworkMonitor;
let files: MemoryFileStore;
let context: WorkflowContext;
let documentId: string;

/** Starts the app on the same storage and server, optionally behind faults. */
function launchApp(api: ApiClient = server, sql: SqlConnection = connection) {
  return createNodeWorkflowContext({
    api,
    imaging,
    network,
    files,
    openSqlConnection: async () => sql,
  });
}

async function installApp(): Promise<void> {
  server = new InMemoryServer('pro_monthly');
  server.chunksPerResponse = 1;
  server.translate = (markup) => markup.toUpperCase();
  connection = await openSqlJsConnection();
  network = new MemoryNetworkMonitor();
  files = new MemoryFileStore();
  context = await launchApp();
  documentId = await insertTextDocument(context, [PARAGRAPHS]);
}

async function startJob(app: WorkflowContext = context): Promise<string> {
  const { jobId } = await startTranslation(app, {
    documentId,
    settings: { sourceLanguage: 'en', targetLanguage: 'ar', mode: 'standard' },
    range: { firstPageIndex: 0, lastPageIndex: 0 },
    maxOperationCount: 3,
  });
  return jobId!;
}

/** Advances the fake clock until `promise` settles. */
async function waitUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS / 5);
  return promise;
}

async function runTranslation(app: WorkflowContext = context) {
  return waitUntilSettled(runJob(app, translationHandler, await startJob(app)));
}

/** Starts the job and resolves once its first chunk is stored. */
async function translateFirstChunk() {
  const jobId = await startJob();
  const run = runJob(context, translationHandler, jobId);
  await vi.advanceTimersByTimeAsync(0);
  return { jobId, run };
}

async function getState() {
  const { database } = context;
  const [translation] = await database.read((session) => listTranslations(session, documentId));
  const job = await database.read((session) => findLatestJob(session, 'translation', documentId));
  return {
    translationId: translation?.id,
    status: translation?.status,
    opsCharged: translation?.opsCharged,
    documentStatus: (await database.read((session) => getDocument(session, documentId))).status,
    texts: await listTranslatedTexts(context, documentId, translation?.id ?? ''),
    phase: job?.phase,
    isRefundPending: job && isRefundPending(job),
    balance: server.balance,
  };
}

const COMPLETED_STATE = {
  status: 'done',
  documentStatus: 'translated',
  texts: TRANSLATIONS,
  phase: 'settled',
  opsCharged: 3,
  balance: 97,
};

beforeAll(async () => {
  ({ imaging } = await createNodeWorkflowContext());
});

beforeEach(async () => {
  await installApp();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

describe('a translation job', () => {
  it('stores every result, settles and updates the cached balance', async () => {
    await runTranslation();
    expect(await getState()).toMatchObject(COMPLETED_STATE);
    expect(getBalance(await context.database.read(getCreditState))).toBe(97);
  });

  it('shows results chunk by chunk', async () => {
    const { run } = await translateFirstChunk();
    expect(await getState()).toMatchObject({
      status: 'running',
      documentStatus: 'translating',
      texts: [TRANSLATIONS[0], null, null],
    });
    await waitUntilSettled(run);
  });

  it('is created once when the user starts it twice', async () => {
    const [firstId, secondId] = await Promise.all([startJob(), startJob()]);
    expect(secondId).toBe(firstId);
  });

  it('keeps what has arrived when it is cancelled, and the rest is refunded', async () => {
    const { jobId } = await translateFirstChunk();
    await waitUntilSettled(cancelJob(context, translationHandler, jobId));
    expect(await getState()).toMatchObject({
      status: 'partial',
      texts: [TRANSLATIONS[0], null, null],
      balance: 99,
    });
  });

  it('leaves no translation when it is cancelled before any result', async () => {
    server.chunksPerResponse = 0;
    const { jobId } = await translateFirstChunk();
    await waitUntilSettled(cancelJob(context, translationHandler, jobId));
    expect(await getState()).toMatchObject({
      status: undefined,
      documentStatus: 'recognized',
      balance: 100,
    });
  });

  it('reports a refusal and leaves no translation', async () => {
    server.balance = 2;
    expect((await runTranslation())?.refusal?.code).toBe('insufficient_balance');
    expect(await getState()).toMatchObject({ status: undefined, balance: 2 });
  });

  it('ends normally when the balance cannot be synced', async () => {
    vi.spyOn(server, 'syncCredits').mockRejectedValue(new AppError('rate_limited', '429'));
    expect(await runTranslation()).toMatchObject({ phase: 'settled' });
  });

  it('is started while a finished job still waits for its acknowledgement', async () => {
    network.setOnline(false);
    vi.spyOn(server, 'acknowledgeJob').mockRejectedValueOnce(
      new AppError('network_unavailable', 'Offline'),
    );
    const finishedJob = await runTranslation();
    await correctBlock(context, getBlockId(documentId, 0, 0), 'Corrected');
    expect(await startJob()).not.toBe(finishedJob?.id);
  });

  it('leaves a block that is corrected meanwhile for the next request', async () => {
    const { run } = await translateFirstChunk();
    await correctBlock(context, getBlockId(documentId, 0, 2), 'Corrected');
    await waitUntilSettled(run);
    expect((await getState()).texts[2]).toBeNull();
    await runTranslation();
    expect((await getState()).texts).toEqual([TRANSLATIONS[0], TRANSLATIONS[1], 'CORRECTED']);
  });

  it('is cancelled on the server when its document is deleted', async () => {
    const { run } = await translateFirstChunk();
    await deleteDocument(context, documentId);
    expect(await waitUntilSettled(run)).toBeNull();
    expect(server.balance).toBe(99);
  });
});

describe('a partial job', () => {
  beforeEach(async () => {
    server.translate = (markup) => (markup === PARAGRAPHS[1] ? null : markup.toUpperCase());
    await runTranslation();
    server.translate = (markup) => markup.toUpperCase();
  });

  it('is charged only for what arrived', async () => {
    expect(await getState()).toMatchObject({ status: 'partial', opsCharged: 2, balance: 98 });
  });

  it('runs only the missing blocks on a retry, within the first estimate', async () => {
    await waitUntilSettled(retryTranslation(context, (await getState()).translationId));
    expect(server.translationRequests.at(-1)).toMatchObject({ attempt: 2, missingBlockIds: ['1'] });
    expect(await getState()).toMatchObject(COMPLETED_STATE);
  });

  it('is retried, and not replaced, when the user continues with the rest', async () => {
    await runTranslation();
    expect(server.translationRequests.at(-1)).toMatchObject({ attempt: 2, missingBlockIds: ['1'] });
    expect(await getState()).toMatchObject(COMPLETED_STATE);
  });

  it('is not charged again for text that the user has corrected since', async () => {
    await correctBlock(context, getBlockId(documentId, 0, 1), 'Corrected');
    await waitUntilSettled(retryTranslation(context, (await getState()).translationId));
    expect(server.translationRequests).toHaveLength(1);
    expect(server.balance).toBe(98);
  });

  it('keeps edits through a retry, also of the block that was missing', async () => {
    const { translationId } = await getState();
    for (const index of [0, 1]) {
      const blockId = getBlockId(documentId, 0, index);
      await saveTypedText(
        context,
        { translationId, blockId },
        { text: `Edit ${index}`, codes: [] },
      );
    }
    await waitUntilSettled(retryTranslation(context, translationId));
    expect((await getState()).texts).toEqual(['Edit 0', 'Edit 1', TRANSLATIONS[2]]);
  });
});

describe('a lost connection', () => {
  it('makes the job partial with a pending refund, and the job ends when the server returns', async () => {
    const { run } = await translateFirstChunk();
    server.isReachable = false;
    await waitUntilSettled(run);
    expect(await getState()).toMatchObject({ status: 'partial', isRefundPending: true });

    server.isReachable = true;
    await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS + 3 * POLL_INTERVAL_MS);
    expect(await getState()).toMatchObject(COMPLETED_STATE);
  });

  it('delays a cancellation until the next launch, which gets the refund', async () => {
    const { jobId } = await translateFirstChunk();
    server.isReachable = false;
    network.setOnline(false);
    await waitUntilSettled(cancelJob(context, translationHandler, jobId));
    expect(await getState()).toMatchObject({ isRefundPending: true, balance: 97 });

    server.isReachable = true;
    await waitUntilSettled(resumeTranslations(await launchApp()));
    expect(await getState()).toMatchObject({ isRefundPending: false, balance: 99 });
  });

  it('charges once when any request or response times out', async () => {
    for (let failingStep = 1; failingStep <= 10; failingStep++) {
      await installApp();
      let step = 0;
      const api = interceptCalls(server, () => {
        if (++step === failingStep) throw new AppError('server_unavailable', 'Timeout');
      });
      await runTranslation(await launchApp(api));
      expect(await getState(), `step ${failingStep}`).toMatchObject(COMPLETED_STATE);
    }
  });
});

describe('a killed app', () => {
  /** Returns false if the job ended before `killStep`. */
  async function translateUntilKilled(killStep: number): Promise<boolean> {
    let step = -Infinity;
    function countStep([, sql]: unknown[]): void {
      // SQLite rolls an open transaction back when it next opens the file.
      if (sql === 'rollback' || String(sql).startsWith('select')) return;
      if (++step >= killStep) throw new AppError('cancelled', 'The process was killed');
    }
    network.setOnline(false);
    const app = await launchApp(
      interceptCalls(server, countStep),
      interceptCalls(connection, countStep),
    );
    step = 0;
    await runTranslation(app).catch(() => undefined);
    await connection.executeStatement('rollback', []).catch(() => undefined);
    return step >= killStep;
  }

  it('completes the job and charges once, whichever statement or call the kill interrupts', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    let killStep = 1;
    for (; await translateUntilKilled(killStep); killStep++) {
      context = await launchApp();
      await waitUntilSettled(resumeTranslations(context));
      // A kill before the job's first commit leaves nothing, and the user starts again.
      if (!(await getState()).phase) await runTranslation();
      expect(await getState(), `step ${killStep}`).toMatchObject(COMPLETED_STATE);
      await installApp();
    }
    expect(killStep).toBeGreaterThan(50);
  });
});

describe('a full disk', () => {
  it('leaves results on the server until they can be stored', async () => {
    let isFull = true;
    const sql = interceptCalls(connection, ([, statement]) => {
      const isBlockInsert = String(statement).startsWith('insert into "translated_blocks"');
      if (isFull && isBlockInsert) throw new Error('database or disk is full');
    });
    const acknowledgeJob = vi.spyOn(server, 'acknowledgeJob');
    expect((await runTranslation(await launchApp(server, sql)))?.stallCode).toBe('storage_full');
    expect(acknowledgeJob).not.toHaveBeenCalled();

    isFull = false;
    await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS + 3 * POLL_INTERVAL_MS);
    expect(await getState()).toMatchObject(COMPLETED_STATE);
  });
});

describe('an Office conversion', () => {
  const pdf = new Uint8Array([1, 2, 3]);

  function convertFile(bytes = new Uint8Array([9])) {
    return waitUntilSettled(convertOfficeFile(context, { documentId, format: 'docx', bytes }));
  }

  beforeEach(() => {
    server.convertedPdf = pdf;
  });

  it('charges once for the same content, and again for other content', async () => {
    expect([await convertFile(), await convertFile()]).toEqual([pdf, pdf]);
    expect(server.balance).toBe(99);
    await convertFile(new Uint8Array([8]));
    expect(server.balance).toBe(98);
  });

  it('keeps a paid PDF that did not fit on the disk, until there is space', async () => {
    network.setOnline(false);
    files.remainingWriteCount = 1;
    await expect(convertFile()).rejects.toMatchObject({ code: 'storage_full' });
    files.remainingWriteCount = Infinity;
    await waitUntilSettled(resumeConversions(await launchApp()));
    expect(await convertFile()).toEqual(pdf);
    expect(server.balance).toBe(99);
  });

  it('rejects with the reason when the server has no converter', async () => {
    server.convertedPdf = null;
    await expect(convertFile()).rejects.toMatchObject({ code: 'conversion_unavailable' });
  });
});
