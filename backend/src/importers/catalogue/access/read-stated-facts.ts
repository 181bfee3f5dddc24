import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';

import { listClauses } from './list-clauses';
import { readStatedHours } from './read-stated-hours';

// Every pattern is matched against one result of `listClauses`. The first matching rule applies.

type Rules<Value> = readonly (readonly [pattern: RegExp, value: Value | undefined])[];

const FEE_RULES: Rules<PracticalInfo['fee']> = [
  [
    /\b(?:parking|stationnement|voitures?|peche|application|wifi|audioguide|exterieurs?|parc et)\b/,
    undefined,
  ],
  [
    /\b(?:gratuit\w*|entree libre) (?:\w+ ){0,2}(?:pour les|moins de|jusqu|premier|1er|dimanches?|lors|pendant|sauf|hors)\b/,
    undefined,
  ],
  [
    /\b(?:entree|acces|plage|musee|site) (?:\w+ ){0,3}(?<!visites? )(?:gratuite?|non payante?)\b|\bentree libre\b|^(?:visite libre (?:et )?)?gratuite?$|\bouverte? gratuitement\b/,
    'free',
  ],
  [/\b(?:entree|acces|visite) (?:est )?payante?\b/, 'paid'],
];

const WHEELCHAIR_USERS =
  '(?:pmr|handicapes?|(?:personnes? )?(?:a mobilite reduite|en fauteuil)|fauteuils? roulants?)';
const WHEELCHAIR_ACCESS = String.raw`(?:acces|accessibles?|accessibilite|adaptee?s?) (?:\w+ ){0,3}?${WHEELCHAIR_USERS}\b`;

const WHEELCHAIR_RULES: Rules<PracticalInfo['wheelchairAccess']> = [
  [new RegExp(String.raw`\b(?:pas d |pas |non |in)${WHEELCHAIR_ACCESS}`), 'no'],
  [
    new RegExp(
      String.raw`\b(?:partie\w*|certaine?s?|pontons?|boucle|sentier|poste|rez de chaussee|toilettes|wc|difficile\w*)\b.*${WHEELCHAIR_ACCESS}`,
    ),
    'limited',
  ],
  [new RegExp(String.raw`\b${WHEELCHAIR_ACCESS}|\bhandi ?plage\b|\btiralos?\b`), 'yes'],
];

const DOGS = '(?:chiens?|animaux(?: de compagnie| domestiques)?)';
const DOG_BAN = String.raw`\b${DOGS} (?:\w+ ){0,6}?(?:interdits?|(?:non|pas) (?:admis|acceptes?|autorises?))\b|\binterdite?s? (?:\w+ ){0,3}aux ${DOGS}\b`;
const DOG_PERMISSION = String.raw`\b${DOGS} (?:\w+ ){0,5}?(?:admis|acceptes?|autorises?|toleres?|bienvenus)\b|\b(?:autorisee?s?|reservee?|dediee?) aux chiens\b|\bchiens (?:doivent etre )?tenus en laisse`;
const RESTRICTION = String.raw`\b(?:sauf|du \d+|juillet|ete|saison|entre \d+|dans (?:la maison|l eau)|non surveillees)`;

const DOG_RULES: Rules<PracticalInfo['dogAccess']> = [
  [new RegExp(`^(?=.*${RESTRICTION}).*(?:${DOG_BAN}|${DOG_PERMISSION})`), 'conditional'],
  [new RegExp(DOG_BAN), 'no'],
  [new RegExp(String.raw`^(?=.*\blaisse\b).*(?:${DOG_PERMISSION})`), 'leashed'],
  [new RegExp(DOG_PERMISSION), 'yes'],
];

const LIFEGUARD_RULES: Rules<PracticalInfo['lifeguard']> = [
  [/\b(?:les plages|autres?|voisine|proximite immediate)\b.*surveill/, undefined],
  [
    /\b(?:non|pas|plus) surveillee?\b|\b(?:pas de|sans|aucune?) (?:poste de secours|surveillance)\b/,
    'no',
  ],
  [
    /\b(?:baignades?|plages?) (?:\w+ ){0,10}surveillee?s?\b|^surveill(?:ee|ance)\b|\bposte de secours\b|\bmaitres? nageurs?\b/,
    'yes',
  ],
];

/** Avoids splitting the many descriptions that state none of these facts. */
const FACT_WORD =
  /gratuit|payant|entrée libre|pmr|handi|mobilité|fauteuil|tiralo|chien|animaux|surveill|secours|nageur/i;

/** Returns the value that the clauses agree on, or `mixedValue` if they differ. */
function readValue<Value>(
  clauses: readonly string[],
  rules: Rules<Value>,
  mixedValue?: Value,
): Value | undefined {
  const values = new Set(
    clauses.flatMap((clause) => rules.find(([pattern]) => pattern.test(clause))?.[1] ?? []),
  );
  return values.size > 1 ? mixedValue : [...values][0];
}

/** Reads the practical facts that `descriptions` state plainly. The result has only known fields. */
export function readStatedFacts(
  descriptions: readonly string[],
  category: PlaceCategory,
): PracticalInfo {
  // The description of a village or a market is about the things in it.
  if (category === 'village' || category === 'market') return {};
  const clauses = descriptions.filter((text) => FACT_WORD.test(text)).flatMap(listClauses);
  const isBathingSite = category === 'beach' || category === 'lake';
  const facts: PracticalInfo = {
    openingHours: descriptions.map(readStatedHours).find(Boolean),
    fee: category === 'trail' ? undefined : readValue(clauses, FEE_RULES, 'conditional'),
    wheelchairAccess: readValue(clauses, WHEELCHAIR_RULES, 'limited'),
    dogAccess: readValue(clauses, DOG_RULES, 'conditional'),
    lifeguard: isBathingSite ? readValue(clauses, LIFEGUARD_RULES) : undefined,
  };
  return Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));
}
