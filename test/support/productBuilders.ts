import {classifyDosageForm} from '@apobell/contract/dosageForms';
import {getBaseSubstance} from '@apobell/contract/substances';

export const buildProduct = ({
  form = 'Filmtablette',
  activeIngredients = ['Ibuprofen'],
  ...overrides
} = {}) => ({
  id: '17000010',
  name: 'Dolorin',
  strength: '400 mg',
  form,
  ...classifyDosageForm(form ?? ''),
  packSize: '20 St',
  activeIngredients,
  baseSubstances: activeIngredients.map(getBaseSubstance),
  compositionKey: null,
  registerStrength: null,
  manufacturer: 'Muster Pharma',
  barcodes: [],
  leafletHtml: null,
  insertHtml: null,
  intakeAdvice: null,
  dopingWarning: false,
  dopingSubstances: [],
  dopingListEdition: '2025',
  dopingRouteRule: null,
  substanceGroups: [],
  equivalentProducts: [],
  shortage: null,
  photoUrls: [],
  videoUrls: [],
  ...overrides,
});

/** Routes of the fake backend that serve `products` by name prefix, id and barcode. */
export const createProductRoutes = products => {
  const routes = {
    '/products': ({q, offset}) =>
      products
        .filter(({name}) => name.toLowerCase().startsWith(q.toLowerCase()))
        .slice(offset, offset + 20),
  };
  for (const product of products) {
    routes[`/products/${product.id}`] = product;
    for (const code of [product.id, ...product.barcodes]) {
      (routes[`/products/by-barcode/${code}`] ??= []).push(product);
    }
  }
  return routes;
};
