import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RequestError} from '../services/apiError';
import {uploadImport, type ImportSource} from '../store/importing/importThunks';
import {MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES} from '../utils/imports';
import {useAppDispatch} from './useAppDispatch';
import {useErrorMessage} from './useErrorMessage';
import {usePlatform} from './usePlatform';

type UploadState =
  | {status: 'idle'}
  | {status: 'uploading'; progress: number}
  | {status: 'gameRequired'; source: ImportSource}
  | {status: 'failed'; message: string};

/** Turns a document or pasted text into a preview. Unmounting aborts the upload. */
export function useImportUpload(
  onUploaded: (importId: string, source: ImportSource) => void,
) {
  const {t} = useTranslation('importing');
  const dispatch = useAppDispatch();
  const {documentPicker} = usePlatform();
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState<UploadState>({status: 'idle'});
  const abortController = useRef<AbortController | null>(null);
  const tooLargeMessage = t('source.tooLarge', {
    megabytes: MAX_IMPORT_MEGABYTES,
  });

  useEffect(() => () => abortController.current?.abort(), []);

  function describeError(error: RequestError): string {
    const message =
      error.code === 'too_large' ? tooLargeMessage : getErrorMessage(error);
    return 'line' in error && error.line
      ? t('source.errorAtLine', {line: error.line, message})
      : message;
  }

  async function uploadSource(source: ImportSource) {
    if ((source.document?.byteCount ?? 0) > MAX_IMPORT_BYTES) {
      setState({status: 'failed', message: tooLargeMessage});
      return;
    }
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    const reportProgress = (progress: number) => {
      if (!signal.aborted) {
        setState({status: 'uploading', progress});
      }
    };
    reportProgress(0);
    const result = await dispatch(uploadImport(source, reportProgress, signal));
    if (signal.aborted) {
      return;
    }
    if ('importId' in result) {
      setState({status: 'idle'});
      onUploaded(result.importId, source);
    } else if (result.error.code === 'game_required') {
      setState({status: 'gameRequired', source});
    } else {
      setState({status: 'failed', message: describeError(result.error)});
    }
  }

  async function pickDocument() {
    const result = await documentPicker.pickDocument();
    if (result.status === 'picked') {
      await uploadSource({document: result.document});
    } else if (result.status === 'unavailable') {
      setState({status: 'failed', message: t('source.pickerFailed')});
    }
  }

  function cancelUpload() {
    abortController.current?.abort();
    setState({status: 'idle'});
  }

  return {state, uploadSource, pickDocument, cancelUpload};
}
