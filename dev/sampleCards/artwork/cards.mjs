import {readFileSync} from 'node:fs';

const readJson = path =>
  JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'));

const playersById = readJson('./players.json');

/** Each manifest entry, merged with the fields that only the artwork needs. */
export const cards = readJson('../cards.json').map(card => ({
  ...card,
  ...playersById[card.id],
}));
