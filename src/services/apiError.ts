import type {ApiError} from './generatedApi';

/** No response arrived, so the server may or may not have applied the request. */
export interface TransportError {
  code: 'network' | 'timeout';
  message: string;
}

/** The failure of an HTTP request or of an acknowledged socket event. */
export type RequestError = ApiError | TransportError;
export type RequestErrorCode = RequestError['code'];

/** Whether the same request can succeed later. Its keys are the known codes. */
const IS_RETRYABLE_BY_CODE: Record<RequestErrorCode, boolean> = {
  network: true,
  timeout: true,
  rate_limited: true,
  internal_error: true,
  unavailable: true,
  invalid_input: false,
  unauthorized: false,
  not_found: false,
  too_large: false,
  limit_reached: false,
  pro_required: false,
  invalid_code: false,
  account_suspended: false,
  onboarding_required: false,
  user_blocked: false,
  card_reserved: false,
  card_changed: false,
  collection_full: false,
  trade_collection_full: false,
  watchlist_full: false,
  insufficient_quantity: false,
  already_listed: false,
  listing_unavailable: false,
  own_listing: false,
  cash_required: false,
  cards_required: false,
  empty_offer: false,
  invalid_trade_state: false,
  stale_revision: false,
  own_offer: false,
  meeting_time_passed: false,
  outside_check_in_radius: false,
  outside_check_in_window: false,
  inaccurate_location: false,
  empty_file: false,
  unsupported_file: false,
  unknown_columns: false,
  malformed_file: false,
  too_many_rows: false,
  game_required: false,
  invalid_import_state: false,
  invalid_credential: false,
  email_code_required: false,
  abusive_text: false,
  already_rated: false,
  rating_window_closed: false,
  invalid_image: false,
  invalid_receipt: false,
  purchase_expired: false,
  purchase_pending: true,
  purchase_already_claimed: false,
};

export function isRequestError(value: unknown): value is RequestError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    Object.keys(IS_RETRYABLE_BY_CODE).includes(value.code)
  );
}

/** Returns `internal_error` for a value that is not a `RequestError`. */
export function getErrorCode(error: unknown): RequestErrorCode {
  return isRequestError(error) ? error.code : 'internal_error';
}

export function isRetryableError(error: unknown): boolean {
  return IS_RETRYABLE_BY_CODE[getErrorCode(error)];
}

export function isProError(error: unknown): error is ApiError {
  const code = getErrorCode(error);
  return code === 'limit_reached' || code === 'pro_required';
}
