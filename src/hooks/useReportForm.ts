import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as v from 'valibot';
import {
  type ReportReason,
  useCreateReportMutation,
} from '../services/generatedApi';
import {createReportSchema, type ReportTarget} from '../utils/reports';
import {createFormValidator} from '../utils/validation';

interface ReportValues {
  reason: ReportReason | null;
  details: string;
  shouldBlock: boolean;
}

export function useReportForm(
  target: ReportTarget,
  onSent: (shouldBlock: boolean) => Promise<void>,
) {
  const {t} = useTranslation(['safety', 'common']);
  const [createReport, {error}] = useCreateReportMutation();
  // One id for every attempt, so a retry after a lost response files no second report.
  const [id] = useState(() => createUuid());
  const schema = createReportSchema(t);

  const form = useFormik<ReportValues>({
    initialValues: {reason: null, details: '', shouldBlock: false},
    validate: createFormValidator(schema),
    async onSubmit(values) {
      const result = await createReport({
        newReport: {id, ...target, ...v.parse(schema, values)},
      });
      if (result.error === undefined) {
        await onSent(values.shouldBlock);
      }
    },
  });

  return {form, error};
}
