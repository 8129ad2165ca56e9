import {useContext} from 'react';
import {PlatformContext} from '../context/PlatformContext';
import type {PlatformServices} from '../types/platformServices';

export function usePlatform(): PlatformServices {
  const platformServices = useContext(PlatformContext);
  if (platformServices === null) {
    throw new Error('usePlatform needs a PlatformContext provider');
  }
  return platformServices;
}
