type Tags = Record<string, string | undefined>;

const PHARMACY_NAME_PATTERN = /ap(h?oth|ot)ek|pharmac/i;

/** Mappers tag these as pharmacies, and only the name tells them apart. */
const EXCLUDED_NAME_PATTERNS = {
  'is a drop box or pick-up point':
    /rezept-?(sammel|brief|kasten|box|annahme)|abhol(station|fach|stelle)|pick.?up|automat\b/i,
  'is a veterinary practice': /tier(arzt|ärzt|praxis|klinik|apotheke)|veterinär|med\.? vet\b/i,
  'has closed down': /geschlossen|\bclosed\b|^ehem(\.|al)|\(ehem(\.|als|alig)\)|leerstand/i,
  'does not serve the public':
    /(krankenhaus|klinik(ums)?)[ -]?apotheke|^hausapotheke\b|apotheke (des|der) .*klinik|\bintern\b|blisterzentrum|heimversorgung/i,
};

/** Excludes a name only when it lacks the word for pharmacy, since some pharmacies run both. */
const OTHER_BUSINESS_PATTERN =
  /sani(täts)?haus|praxis|physio|therapie|pflege|technik|kosmetik|wellness|drogerie|rossmann|reha\b|werksverkauf|fußgesundheit|laden\b|\bAOK\b|klinikum/i;

/** Returns the reason why an element with a pharmacy tag is not a pharmacy that serves the public. */
export const findExclusionReason = (tags: Tags): string | undefined => {
  const {name = '', opening_hours: hours = ''} = tags;
  if (tags.amenity !== undefined && tags.amenity !== 'pharmacy') {
    return `is tagged amenity=${tags.amenity}`;
  }
  if (
    tags.disused === 'yes' ||
    (tags['disused:amenity'] ?? tags['was:amenity']) === 'pharmacy' ||
    /^(closed|off|(\w+ )?geschlossen)( "[^"]*")?$/i.test(hours)
  ) {
    return 'has closed down';
  }
  if (tags.access === 'private' || tags.access === 'no' || /nicht öffentlich/i.test(hours)) {
    return 'does not serve the public';
  }
  const [reason] =
    Object.entries(EXCLUDED_NAME_PATTERNS).find(([, pattern]) => pattern.test(name)) ?? [];
  const isOtherBusiness = OTHER_BUSINESS_PATTERN.test(name) && !PHARMACY_NAME_PATTERN.test(name);
  return reason ?? (isOtherBusiness ? 'is another kind of business' : undefined);
};
