import type {ProductSummary} from '@apobell/contract/products';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {useServices} from '../core/services/ServicesContext';
import {listCachedProducts} from './productCache';

/** Reads the cache each time the screen gains focus. Undefined until the first read ends. */
export const useRecentProducts = (): ProductSummary[] | undefined => {
  const services = useServices();
  const {data, isError} = useQuery({
    queryKey: ['recentProducts'],
    queryFn: () => listCachedProducts(services),
    enabled: useIsFocused(),
    staleTime: 0,
  });
  return isError ? [] : data;
};
