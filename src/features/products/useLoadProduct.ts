import type {Product} from '@apobell/contract/products';
import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';

import {useServices} from '../core/services/ServicesContext';
import {loadProduct} from './productCache';

export const useLoadProduct = (): UseMutationResult<Product, Error, string> => {
  const services = useServices();
  return useMutation({mutationFn: productId => loadProduct(services, productId)});
};
