import {type FormikErrors, setIn} from 'formik';
import type {TFunction} from 'i18next';
import * as v from 'valibot';
import type {Currency} from '../services/generatedApi';
import {parseAmount} from './money';

/** The server counts code points; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function minCodePoints(min: number, message: string) {
  return v.check((text: string) => countCodePoints(text) >= min, message);
}

export function maxCodePoints(max: number, message: string) {
  return v.check((text: string) => countCodePoints(text) <= max, message);
}

/** Parses the text of an amount field to an amount, or to null when it is empty. */
export function createAmountSchema(currency: Currency, t: TFunction<'common'>) {
  return v.pipe(
    v.string(),
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const parsed = parseAmount(dataset.value, currency);
      if (parsed.status === 'valid') {
        return parsed.amount;
      }
      if (parsed.status === 'empty') {
        return null;
      }
      addIssue({
        message: t(`validation.${parsed.status}Amount`, {ns: 'common'}),
      });
      return NEVER;
    }),
  );
}

/** Returns a `validate` function for formik, with the first issue of each field. */
export function createFormValidator(schema: v.GenericSchema) {
  return <Values>(values: Values): FormikErrors<Values> => {
    const {issues = []} = v.safeParse(schema, values, {abortPipeEarly: true});
    return issues.reduce<FormikErrors<Values>>(
      (errors, issue) =>
        setIn(errors, v.getDotPath(issue) ?? 'form', issue.message),
      {},
    );
  };
}
