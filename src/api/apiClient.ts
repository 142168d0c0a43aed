import type { components, operations } from './generated/schema';

export type Schemas = components['schemas'];
export type JobResponse = Schemas['Job'];
export type ConversionQuery = operations['submitConversion']['parameters']['query'];

/** The server's API. Every method rejects with an `AppError`. */
export interface ApiClient {
  syncCredits(): Promise<Schemas['CreditState']>;
  listLedger(cursor: number | null): Promise<Schemas['LedgerPage']>;
  verifyPurchase(purchase: Schemas['PurchaseRequest']): Promise<Schemas['CreditState']>;
  submitTranslation(request: Schemas['TranslationRequest']): Promise<JobResponse>;
  submitOcr(request: Schemas['OcrRequest']): Promise<JobResponse>;
  submitConversion(query: ConversionQuery, bytes: Uint8Array): Promise<JobResponse>;
  getJob(jobId: string): Promise<JobResponse>;
  getJobPdf(jobId: string): Promise<Uint8Array>;
  acknowledgeJob(jobId: string, attempt: number): Promise<JobResponse>;
}
