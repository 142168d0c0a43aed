import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { signatures, type SignatureRecord } from '../../../storage/schema/signatures';
import { listSignatures } from '../../../storage/signatureRepository';

export function useSignatures(): UseQueryResult<SignatureRecord[]> {
  return useDatabaseQuery({ key: ['signatures'], tables: [signatures], read: listSignatures });
}
