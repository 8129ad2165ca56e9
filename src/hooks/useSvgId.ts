import {useId} from 'react';

/** Returns an id that is unique to the component instance and valid in `url(#id)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
