import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {RequestError} from './apiError';
import type {AppServices} from './appServices';
import type {HttpRequest} from './httpClient';

/** A screen that mounts refetches cached data older than this. */
const MAX_CACHE_AGE_SECONDS = 30;

export type AppBaseQuery = BaseQueryFn<HttpRequest, unknown, RequestError>;

const sendRequest: AppBaseQuery = (request, {extra, signal}) =>
  (extra as AppServices).httpClient.sendRequest(request, signal);

/** `generatedApi` and `pagedApi` inject their endpoints into this API. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
  endpoints: () => ({}),
});
