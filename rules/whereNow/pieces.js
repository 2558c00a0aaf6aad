// A roll in pieces, so that a screen which holds most of them need be sent only those that have changed.
import { groupBy, sortBy } from '../basics/collections.js';

const PIECES_OF_PEOPLE = 32;

const pieceOf = (userId) => parseInt(userId.slice(0, 2), 16) % PIECES_OF_PEOPLE;

/** The gangs and jobs, then the people with their entries. */
export const splitRoll = ({ gangs, jobs, people, entries }) => {
  const peopleIn = groupBy(people, (person) => pieceOf(person.id));
  const entriesIn = groupBy(entries, (entry) => pieceOf(entry.user_id));
  const piece = (_, index) => ({
    people: sortBy(peopleIn.get(index) ?? [], ({ id }) => id),
    entries: sortBy(entriesIn.get(index) ?? [], ({ id }) => id),
  });
  return [{ gangs, jobs: sortBy(jobs, ({ id }) => id) }, ...Array.from({ length: PIECES_OF_PEOPLE }, piece)];
};

export const joinRoll = (date, [places, ...pieces]) => ({
  date,
  ...places,
  people: pieces.flatMap((piece) => piece.people),
  entries: pieces.flatMap((piece) => piece.entries),
});

/** The `have` to ask with, given the last reply, if any. */
export const haveOf = (held) => held?.digests.join('.') ?? 'nothing';

/** A reply with the pieces that it left out put back. */
export const withHeldPieces = (reply, held) => ({
  ...reply,
  pieces: reply.pieces.map((piece, index) => piece ?? held.pieces[index]),
});
