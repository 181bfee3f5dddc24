const ONTOLOGY = 'https://www.datatourisme.fr/ontology/core#';

const HEADER =
  'Nom_du_POI,Categories_de_POI,Latitude,Longitude,Adresse_postale,Code_postal_et_commune,' +
  'Periodes_regroupees,Createur_de_la_donnee,Date_de_mise_a_jour,Contacts_du_POI,' +
  'Classements_du_POI,Description,URI_ID_du_POI';

/** Formats listings as DATAtourisme exports them. Without `hasPeriods`, in the national layout. */
export function formatListings(listings, { hasPeriods = true } = {}) {
  const lines = listings.map((listing, index) =>
    [
      listing.name,
      ['PlaceOfInterest', ...(listing.classes ?? ['CulturalSite'])]
        .map((name) => ONTOLOGY + name)
        .join('|'),
      listing.lat ?? 45.9,
      listing.lon ?? 6.12,
      '1 rue du Lac',
      `74000#${listing.commune ?? 'Annecy'}`,
      ...(hasPeriods ? [listing.periods ?? ''] : []),
      'Office du Lac',
      '2026-03-04',
      listing.contacts ?? '#',
      listing.labels ?? '',
      listing.description ?? '',
      `https://data.datatourisme.fr/13/${listing.id ?? `id-${index}`}`,
    ]
      .map((value) => `"${String(value).replaceAll('"', '""')}"`)
      .join(','),
  );
  return [hasPeriods ? HEADER : HEADER.replace('Periodes_regroupees,', ''), ...lines, ''].join(
    '\n',
  );
}
