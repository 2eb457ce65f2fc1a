import {createContext} from 'react';

import {useRequiredContext} from '../../../shared/react/useRequiredContext';
import type {Services} from './services';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useRequiredContext(ServicesContext, 'ServicesContext');
