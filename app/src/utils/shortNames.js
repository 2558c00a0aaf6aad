import { groupBy } from '../../../rules/basics/collections.js';
import { firstName } from './format';

const withInitial = (name) => `${firstName(name)} ${[...name.split(/\s+/).pop()][0]}`;

/** Returns a function that gives the shortest form of a name that tells it from the others: "Tom", "Tom B" or all of it. */
export const shortener = (names) => {
  const forms = [firstName, withInitial].map((form) => [form, groupBy(new Set(names), form)]);
  return (name) => forms.find(([form, sharing]) => sharing.get(form(name))?.length === 1)?.[0](name) ?? name;
};
