import {useCallback, useState} from 'react';
import {API_BASE_URL} from '../apiBaseUrl';
import {deviceState} from '../deviceState';

async function fetchJson<Result>(path: string, body?: object): Promise<Result> {
  const {token} = deviceState.getValue();
  const response = await fetch(API_BASE_URL + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(token !== null && {Authorization: `Bearer ${token}`}),
    },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

/** Holds the latest result or error of requests to the dev server. A `body` makes a POST. */
export function useDevRequest<Result>() {
  const [state, setState] = useState<{result?: Result; error?: string}>({});

  const sendRequest = useCallback(async (path: string, body?: object) => {
    try {
      const result = await fetchJson<Result>(path, body);
      setState({result});
      return result;
    } catch (error) {
      setState({error: `${API_BASE_URL}${path} failed. ${error}`});
      return undefined;
    }
  }, []);

  return {...state, sendRequest};
}
