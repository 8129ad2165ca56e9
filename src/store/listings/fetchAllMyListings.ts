import {generatedApi, type Listing} from '../../services/generatedApi';
import type {AppThunk} from '../types';

/** Reads every page from the server. Rejects with the `RequestError` of a failed page. */
export const fetchAllMyListings =
  (): AppThunk<Promise<Listing[]>> => async dispatch => {
    const listings: Listing[] = [];
    let cursor: string | undefined;
    do {
      const page = await dispatch(
        generatedApi.endpoints.listMyListings.initiate(
          {cursor},
          {subscribe: false, forceRefetch: true},
        ),
      ).unwrap();
      listings.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return listings;
  };
