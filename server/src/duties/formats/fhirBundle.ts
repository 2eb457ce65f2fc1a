import {streamJsonMembers} from '../../imports/jsonStream';
import {describeSchemaError} from '../../imports/skipReasons';
import {
  type FhirResource,
  type FhirService,
  relevantEntrySchema,
  resourceSchema,
} from './fhirResources';
import type {RosterFormat, RosterRow} from './rosterFormat';

const JSON_PATHS = ['$.resourceType', '$.timestamp', '$.entry.*'];

type DutyService = {
  rowNumber: number;
  fields: RosterRow;
  /** The Organization and the Location, which may follow the service in the bundle. */
  referenceKeys: string[];
  periods: RosterRow[];
};

/** Reduces a relative, absolute or versioned reference to `Type/id`. A URN stays as it is. */
const getReferenceKey = (reference = ''): string =>
  reference
    .replace(/\/_history\/.*/, '')
    .split('/')
    .slice(-2)
    .join('/');

const listDutyPeriods = (service: FhirService): RosterRow[] =>
  service.availableTime
    .flatMap(time => time.extension)
    .filter(({url}) => url.endsWith('/SpecialOpeningTimesEX'))
    .filter(({extension}) =>
      extension.some(part => part.valueCoding?.code?.toLowerCase() === 'notdienst'),
    )
    .map(({extension}) => extension.find(part => part.valuePeriod)?.valuePeriod ?? {});

/** Returns only the fields that the resource has, so that several resources can be merged. */
const extractFields = (resource: FhirResource): RosterRow => {
  const location = resource.resourceType === 'Location' ? resource : undefined;
  const organization = resource.resourceType === 'Organization' ? resource : undefined;
  const address = location?.address ?? organization?.address?.[0];
  const telecom = [resource, ...(organization?.contact ?? [])].flatMap(contact => contact.telecom);
  const fields: RosterRow = {
    name: resource.name,
    phone: telecom.find(({system}) => system === 'phone')?.value,
    street: address?.line?.join(' '),
    postcode: address?.postalCode,
    town: address?.city,
    lat: location?.position?.latitude.toString(),
    lon: location?.position?.longitude.toString(),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
};

/** A bundle of gematik's FHIR directory. A row number is the position of an entry in the bundle. */
export const fhirBundleFormat: RosterFormat = {
  defaultSourceName: 'gematik',
  readRows: async ({filePath, reportSkippedRow}, addRow) => {
    const bundleFields = new Map<unknown, string>();
    const referencedFields = new Map<string, RosterRow>();
    const services: DutyService[] = [];

    const addEntry = (rowNumber: number, value: unknown): void => {
      const {data: entry} = relevantEntrySchema.safeParse(value);
      if (!entry) {
        return;
      }
      const {data: resource, error} = resourceSchema.safeParse(entry.resource);
      if (!resource) {
        reportSkippedRow(rowNumber, describeSchemaError(error));
        return;
      }
      const fields = extractFields(resource);
      if (resource.resourceType === 'HealthcareService') {
        const references = [resource.providedBy, resource.location?.[0]];
        const referenceKeys = references.map(target => getReferenceKey(target?.reference));
        services.push({rowNumber, fields, referenceKeys, periods: listDutyPeriods(resource)});
        return;
      }
      referencedFields.set(`${resource.resourceType}/${resource.id}`, fields);
      if (entry.fullUrl) {
        referencedFields.set(getReferenceKey(entry.fullUrl), fields);
      }
    };

    for await (const {key, value} of streamJsonMembers(filePath, JSON_PATHS)) {
      if (typeof key === 'number') {
        addEntry(key + 1, value);
      } else {
        bundleFields.set(key, String(value));
      }
    }
    const resourceType = bundleFields.get('resourceType') ?? 'nothing';
    if (resourceType !== 'Bundle') {
      throw new Error(`resourceType of ${filePath} must be Bundle, received ${resourceType}`);
    }
    for (const {rowNumber, fields, referenceKeys, periods} of services) {
      const [organization, location] = referenceKeys.map(key => referencedFields.get(key));
      for (const period of periods) {
        addRow(rowNumber, {...organization, ...location, ...fields, ...period});
      }
    }
    return {createdAt: bundleFields.get('timestamp')};
  },
};
