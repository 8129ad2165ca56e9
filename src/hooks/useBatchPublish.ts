import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CollectionItem} from '../services/collection/types';
import {
  type BatchTerms,
  publishCards,
  type PublishReport,
} from '../store/listings/publishCards';
import {useAppDispatch} from './useAppDispatch';
import {useProAction} from './useProAction';
import {useToast} from './useToast';

type BatchState =
  | {status: 'idle'}
  | {status: 'running'; processedCount: number; totalCount: number}
  | {status: 'finished'; report: PublishReport};

export function useBatchPublish() {
  const {t} = useTranslation('market');
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const [state, setState] = useState<BatchState>({status: 'idle'});
  const controller = useRef<AbortController | null>(null);
  const {resumeAfterPurchase} = useProAction(startBatch);

  useEffect(() => () => controller.current?.abort(), []);

  /** A resumed batch adds its results to `earlierReport`. */
  async function startBatch(
    items: CollectionItem[],
    terms: BatchTerms,
    earlierReport?: PublishReport,
  ): Promise<void> {
    const onProgress = (processedCount: number) =>
      setState({status: 'running', processedCount, totalCount: items.length});
    controller.current = new AbortController();
    onProgress(0);
    const result = await dispatch(
      publishCards(items, terms, {
        signal: controller.current.signal,
        onProgress,
      }),
    );
    const report = {
      ...result,
      publishedCount:
        (earlierReport?.publishedCount ?? 0) + result.publishedCount,
      skippedCards: [
        ...(earlierReport?.skippedCards ?? []),
        ...result.skippedCards,
      ],
    };
    setState({status: 'finished', report});
    // Go Pro covers the report until the user returns.
    if (report.stopCode === 'limit_reached') {
      resumeAfterPurchase(report.remainingItems, terms, report);
      showToast({
        message: t('batch.published', {count: report.publishedCount}),
        tone: 'info',
      });
    }
  }

  return {
    state,
    startBatch,
    stopBatch: () => controller.current?.abort(),
    resetBatch: () => setState({status: 'idle'}),
  };
}
