import classes from './classes.json';
import classRules from './classRules.json';
import exceptions from './exceptions.json';
import fragranceAllergens from './fragranceAllergens.json';

/** Read only inside functions, so that Metro's inline requires defer loading it. */
export const cosmeticData = {
  classes,
  classRules,
  exceptions,
  fragranceAllergens,
};
