import {classifyDosageForm} from '@apobell/contract/dosageForms';
import {type Product, productSchema} from '@apobell/contract/products';
import {getBaseSubstance} from '@apobell/contract/substances';

/** Release 1.0.0 cached the register's amount as the strength, and the pack may state another. */
const firstReleaseProductSchema = productSchema
  .omit({baseSubstances: true, compositionKey: true, registerStrength: true})
  .transform((product): Product => ({
    ...product,
    ...classifyDosageForm(product.form ?? product.name),
    strength: null,
    registerStrength: product.strength,
    baseSubstances: product.activeIngredients.map(getBaseSubstance),
    compositionKey: null,
  }));

export const storedProductSchema = productSchema.or(firstReleaseProductSchema);
