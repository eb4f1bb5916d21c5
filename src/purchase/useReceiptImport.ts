import { useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { MAX_IMAGE_COUNT, MAX_ROW_COUNT } from '../limits';
import {
  readReceiptImages,
  type ReadProgress,
  type ReadRequest,
  type ReadResult,
} from '../services/receiptService';
import { parseReceiptPages } from './parser/parseReceiptPages';
import { applyReceipt, type PurchaseDraft } from './purchaseDraft';
import { isSavedRow } from './reviewRow';

/** A key under `importProblems` in the locale files. */
export type ImportProblem =
  'failed' | 'partlyFailed' | 'denied' | 'tooManyImages' | 'tooManyRows';

export interface ImportOutcome {
  draft: PurchaseDraft;
  problem: ImportProblem | null;
}

function applyReadResult(
  draft: PurchaseDraft,
  result: ReadResult,
): ImportOutcome {
  if (result.status !== 'read') {
    return {
      draft,
      problem: result.status === 'cancelled' ? null : result.status,
    };
  }
  const pages = [...draft.pages, ...result.pages];
  const receipt = parseReceiptPages(pages);
  const knownKeys = new Set(draft.receipt?.rows.map(row => row.key));
  if (receipt.rows.every(row => knownKeys.has(row.key))) {
    return { draft, problem: 'failed' };
  }
  const nextDraft = applyReceipt(draft, pages, receipt);
  if (nextDraft.rows.filter(isSavedRow).length > MAX_ROW_COUNT) {
    return { draft, problem: 'tooManyRows' };
  }
  return {
    draft: nextDraft,
    problem: result.unreadImageCount > 0 ? 'partlyFailed' : null,
  };
}

interface ReceiptImport {
  /** Null unless text is being read. */
  progress: ReadProgress | null;
  /** Resolves to null when cancelled, or when another import is running. */
  importImages(
    draft: PurchaseDraft,
    acquireImages: ReadRequest['acquireImages'],
  ): Promise<ImportOutcome | null>;
  cancelImport(): void;
}

export function useReceiptImport(): ReceiptImport {
  const adapters = useAdapters();
  const [progress, setProgress] = useState<ReadProgress | null>(null);
  const activeRequest = useRef<ReadRequest>(null);

  const cancelImport = useCallback(() => {
    activeRequest.current = null;
    setProgress(null);
  }, []);
  useEffect(() => cancelImport, [cancelImport]);

  const importImages: ReceiptImport['importImages'] = async (
    draft,
    acquireImages,
  ) => {
    if (activeRequest.current) {
      return null;
    }
    const request: ReadRequest = {
      acquireImages,
      maxImageCount: MAX_IMAGE_COUNT - draft.pages.length,
      isCancelled: () => activeRequest.current !== request,
      onProgress: setProgress,
    };
    activeRequest.current = request;
    const result = await readReceiptImages(adapters, request);
    if (request.isCancelled()) {
      return null;
    }
    cancelImport();
    try {
      return applyReadResult(draft, result);
    } catch {
      return { draft, problem: 'failed' };
    }
  };

  return { progress, importImages, cancelImport };
}
