import {useCallback, useEffect, useState} from 'react';
import type {BillingService, StoreProduct} from '../types/platformServices';
import {usePlatform} from './usePlatform';

type StoreOffer =
  | {status: 'loading' | 'unavailable' | 'failed'}
  | {status: 'ready'; product: StoreProduct; managementUrl: string};

async function fetchOffer(billing: BillingService): Promise<StoreOffer> {
  const status = await billing.getStatus();
  if (!status.isAvailable) {
    return {status: 'unavailable'};
  }
  const [product] = await billing.getProducts();
  return product === undefined
    ? {status: 'unavailable'}
    : {status: 'ready', product, managementUrl: status.managementUrl};
}

/** The store's first product is the Pro subscription. */
export function useStoreOffer() {
  const {billing} = usePlatform();
  const [offer, setOffer] = useState<StoreOffer>({status: 'loading'});

  const loadOffer = useCallback(
    () =>
      fetchOffer(billing).then(setOffer, () => setOffer({status: 'failed'})),
    [billing],
  );

  useEffect(() => {
    loadOffer();
  }, [loadOffer]);

  return {offer, loadOffer};
}
