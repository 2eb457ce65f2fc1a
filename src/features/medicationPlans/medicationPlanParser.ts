import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';

import {parsePackBarcode} from '../scanner/packBarcode';
import {
  MedicationPlanError,
  type MedicationPlanPage,
  type PatientNote,
  type PlanMedication,
  type PlanPatient,
  type PlanRow,
} from './medicationPlan';
import {SECTION_TITLES, UNIT_NAMES} from './planCodes';

/** A conforming page has at most 1,400 characters. */
export const PLAN_LIMITS = {characterCount: 20_000, rowCount: 100, pageCount: 5};

const PATIENT_NOTE_KINDS: Record<string, PatientNote['kind']> = {
  ai: 'allergies',
  p: 'pregnant',
  b: 'breastfeeding',
  w: 'weight',
  h: 'height',
  c: 'creatinine',
  x: 'text',
};

const CHILD_NAMES: Record<string, string[] | undefined> = {
  document: ['MP'],
  MP: ['P', 'A', 'O', 'S'],
  S: ['M', 'R', 'X'],
  M: ['W'],
};

type Attributes = Record<string, string | undefined>;
type XmlElement = {name: string; attributes: Attributes; children: XmlElement[]};
type OrderedNode = {':@'?: Record<string, string>} & {[name: string]: OrderedNode[]};

/** Unknown content is refused, because it could not be shown. */
const toElement = (
  {':@': attributes = {}, ...content}: OrderedNode,
  parentName: string,
): XmlElement => {
  const [name] = Object.keys(content);
  if (!CHILD_NAMES[parentName]?.includes(name)) {
    throw new MedicationPlanError('damaged', `${parentName} must not contain ${name}`);
  }
  return {
    name,
    attributes: Object.fromEntries(
      // A tilde encodes a line break. An empty `wo` still marks a dose as weekly.
      Object.entries(attributes).map(([key, text]) => [
        key,
        text.replaceAll('~', '\n').trim() || (key === 'wo' ? '?' : undefined),
      ]),
    ),
    children: content[name].map(child => toElement(child, name)),
  };
};

const parseRootElement = (xmlText: string): XmlElement => {
  const startIndex = xmlText.search(/<MP[\s>]/);
  if (startIndex < 0) {
    throw new MedicationPlanError(
      parsePackBarcode(xmlText) ? 'packCode' : 'notPlan',
      `xmlText must contain an MP element, received ${xmlText.length} characters without one`,
    );
  }
  // Metro's inline requires load the library here, at the first scan.
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
  });
  // Drops a decoder's envelope, and a prolog with any entity declarations.
  const rootText = xmlText.slice(startIndex, xmlText.lastIndexOf('>') + 1);
  try {
    return toElement(parser.parse(rootText, true)[0], 'document');
  } catch (error) {
    throw new MedicationPlanError('damaged', `xmlText must be a well-formed plan: ${error}`);
  }
};

const readMedication = ({attributes, children}: XmlElement): PlanMedication => {
  const {p: pzn, du: unitCode} = attributes;
  if (pzn !== undefined && !/^\d{1,8}$/.test(pzn)) {
    throw new MedicationPlanError('damaged', `M.p must be 1 to 8 digits, received ${pzn}`);
  }
  return {
    kind: 'medication',
    pzn: pzn?.padStart(8, '0'),
    name: attributes.a,
    substances: children.map(child => ({name: child.attributes.w, strength: child.attributes.s})),
    form: attributes.fd ?? attributes.f,
    doses: {morning: attributes.m, noon: attributes.d, evening: attributes.v, night: attributes.h},
    weekday: attributes.wo,
    dosingText: attributes.t,
    unit: attributes.dud ?? UNIT_NAMES.get(unitCode ?? '') ?? unitCode,
    instructions: attributes.i,
    reason: attributes.r,
    additionalText: attributes.x,
  };
};

const readRow = (element: XmlElement): PlanRow => {
  const {t: text, x: additionalText} = element.attributes;
  switch (element.name) {
    case 'M':
      return readMedication(element);
    case 'R':
      return {kind: 'recipe', name: text, substances: [], doses: {}, additionalText};
    default:
      return {kind: 'note', text: text ?? ''};
  }
};

const readSection = ({attributes: {t: title, c: code}, children}: XmlElement): PlanRow[] => {
  const titles = new Set([SECTION_TITLES.get(code ?? '') ?? code, title].filter(Boolean));
  const sectionTitle = [...titles].join(': ') || undefined;
  if (sectionTitle && children.length === 0) {
    // The heading may be a remark of its own, or its rows may follow on the next page.
    return [{kind: 'note', sectionTitle, text: sectionTitle}];
  }
  return children.map(child => ({...readRow(child), sectionTitle}));
};

const readPatient = (attributes: Attributes): PlanPatient => {
  const dateParts = /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(attributes.b ?? '')?.slice(1);
  return {
    givenName: attributes.g ?? '',
    fullName: [attributes.t, attributes.g, attributes.z, attributes.v, attributes.f]
      .filter(Boolean)
      .join(' '),
    birthDate: dateParts?.join('-').replace(/^0000.*|-00.*/, '') || undefined,
  };
};

const readPatientNotes = ({attributes}: XmlElement): PatientNote[] =>
  Object.entries(PATIENT_NOTE_KINDS).flatMap(([attributeName, kind]) => {
    const value = attributes[attributeName];
    return value === undefined || value === '0' ? [] : {kind, value};
  });

const checkLimit = (name: keyof typeof PLAN_LIMITS, value: number): void => {
  if (value > PLAN_LIMITS[name]) {
    throw new MedicationPlanError(
      'tooLarge',
      `${name} must be at most ${PLAN_LIMITS[name]}, received ${value}`,
    );
  }
};

/** Reads one page of a federal medication plan. Throws a `MedicationPlanError` for any other text. */
export const parseMedicationPlan = (xmlText: string): MedicationPlanPage => {
  checkLimit('characterCount', xmlText.length);
  const root = parseRootElement(xmlText);
  const {v: version = '', U: planId, a: numberText = '1', z: countText = '1'} = root.attributes;
  if (!/^02[2-8]$/.test(version)) {
    throw new MedicationPlanError(
      'unsupportedVersion',
      `MP.v must be a version from 022 to 028, received ${version}`,
    );
  }
  const [pageNumber, pageCount] = [numberText, countText].map(text =>
    /^\d+$/.test(text) ? Number(text) : 0,
  );
  if (planId === undefined || pageNumber < 1 || pageNumber > pageCount) {
    throw new MedicationPlanError(
      'damaged',
      `MP must identify a plan and one of its pages, received U=${planId} a=${numberText} z=${countText}`,
    );
  }
  checkLimit('pageCount', pageCount);

  const listChildren = (name: string): XmlElement[] =>
    root.children.filter(child => child.name === name);
  const rows = listChildren('S').flatMap(readSection);
  checkLimit('rowCount', rows.length);
  const {n: issuer, t: issuedAt} = listChildren('A')[0]?.attributes ?? {};
  return {
    planId,
    pageNumber,
    pageCount,
    patient: readPatient(listChildren('P')[0]?.attributes ?? {}),
    patientNotes: listChildren('O').flatMap(readPatientNotes),
    issuer,
    issuedAt: z.iso.date().safeParse(issuedAt?.slice(0, 10)).success ? issuedAt : undefined,
    rows,
    medications: rows.filter((row): row is PlanMedication => row.kind === 'medication'),
  };
};
