import {createContext} from 'react';

import {useRequiredContext} from '../react/useRequiredContext';
import type {Dependencies} from './dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export const useDependencies = (): Dependencies =>
  useRequiredContext(DependenciesContext, 'DependenciesContext');
