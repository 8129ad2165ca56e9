import {createContext} from 'react';
import type {PlatformServices} from '../types/platformServices';

export const PlatformContext = createContext<PlatformServices | null>(null);
