import {useState} from 'react';
import {
  applyImportOperation,
  type ImportOperation,
  type ImportStep,
} from '../store/importing/importThunks';
import {useAppDispatch} from './useAppDispatch';
import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';

/** Commits or undoes an import. `step` is null while neither is running. */
export function useImportOperation(importId: string) {
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [step, setStep] = useState<ImportStep | null>(null);

  async function runOperation(operation: ImportOperation) {
    const error = await dispatch(
      applyImportOperation(importId, operation, setStep),
    );
    setStep(null);
    if (error !== null) {
      showToast({message: getErrorMessage(error), tone: 'error'});
    }
  }

  return {step, runOperation};
}
