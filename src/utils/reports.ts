import type {TFunction} from 'i18next';
import * as v from 'valibot';
import type {NewReport, ReportReason} from '../services/generatedApi';
import {maxCodePoints} from './validation';

export const MAX_REPORT_DETAILS_LENGTH = 500;

export type ReportTarget = Omit<NewReport, 'id' | 'reason' | 'details'>;
export type ReportSubject = 'user' | 'listing' | 'trade' | 'message' | 'rating';

const ALL_REASONS: ReportReason[] = [
  'no_show',
  'counterfeit',
  'not_as_described',
  'scam',
  'harassment',
  'spam',
  'inappropriate',
  'other',
];
const TEXT_REASONS: ReportReason[] = [
  'harassment',
  'scam',
  'spam',
  'inappropriate',
  'other',
];

export const REASONS_BY_SUBJECT: Record<ReportSubject, ReportReason[]> = {
  user: ALL_REASONS,
  trade: ALL_REASONS,
  listing: [
    'counterfeit',
    'not_as_described',
    'scam',
    'spam',
    'inappropriate',
    'other',
  ],
  message: TEXT_REASONS,
  rating: TEXT_REASONS,
};

/** The most specific content that `target` names. */
export function getReportSubject(target: ReportTarget): ReportSubject {
  const subjects = ['message', 'rating', 'trade', 'listing'] as const;
  return (
    subjects.find(subject => target[`${subject}Id`] !== undefined) ?? 'user'
  );
}

/** The reason `other` tells a moderator nothing, so it requires details. */
export function createReportSchema(t: TFunction<['safety', 'common']>) {
  return v.pipe(
    v.object({
      reason: v.picklist(ALL_REASONS, t('report.reasonRequired')),
      details: v.pipe(
        v.string(),
        v.trim(),
        maxCodePoints(
          MAX_REPORT_DETAILS_LENGTH,
          t('common:validation.tooLong', {max: MAX_REPORT_DETAILS_LENGTH}),
        ),
      ),
    }),
    v.forward(
      v.check(
        ({reason, details}) => reason !== 'other' || details !== '',
        t('report.detailsRequired'),
      ),
      ['details'],
    ),
  );
}
