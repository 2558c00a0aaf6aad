import { groupBy } from '../../../rules/basics/collections.js';
import { firstName } from './format';

const surnameOf = (name) => [...(name.split(/\s+/).slice(1).pop() ?? '')];

const withLetters = (count) => (name) => `${firstName(name)} ${surnameOf(name).slice(0, count).join('')}`.trim();

const FORMS = [firstName, ...[1, 2, 3, 4].map(withLetters)];

/** Returns a function that gives the shortest form of a name that tells it from the others: "Tom", "Tom B", "Tom Ba" or all of it. */
export const shortener = (names) => {
  const forms = FORMS.map((form) => [form, groupBy(new Set(names), form)]);
  return (name) => forms.find(([form, sharing]) => sharing.get(form(name))?.length === 1)?.[0](name) ?? name;
};

/** The people, with the end of a phone number, or else a count, after any name that two of them share. */
export const tellApart = (people) => {
  const sharing = groupBy(people, (person) => person.name);
  return people.map((person) => {
    const namesakes = sharing.get(person.name);
    const mark = person.phone
      ? `phone ending ${person.phone.replace(/\D/g, '').slice(-3)}`
      : namesakes.indexOf(person) + 1;
    return namesakes.length > 1 ? { ...person, name: `${person.name} (${mark})` } : person;
  });
};
