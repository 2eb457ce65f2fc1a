import {dutyImporter} from '../../../server/src/duties/dutyImporter';
import {setUpPharmacyApi} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

const EXPECTED_PHARMACY = {
  name: 'Löwen & Adler',
  street: 'Markt 1',
  postcode: '06108',
  town: 'Halle',
  phone: '+493023125001',
  lat: 51.4812,
  lon: 11.9705,
  duties: [{start: '2027-01-11T07:30:00.000Z', end: '2027-01-12T07:30:00.000Z', kind: 'standby'}],
};

const CHAMBER_XML = `<?xml version="1.0" encoding="UTF-8"?>
<container><created>2027-01-04T05:00:00.000+00:00</created><code>OK</code><entries><entry>
  <from>2027-01-11T07:30:00.000+00:00</from><to>2027-01-12T08:30:00.000+01:00</to>
  <name>L&#246;wen &amp; Adler</name><street><![CDATA[Markt 1]]></street><zipCode>06108</zipCode>
  <location>Halle</location><subLocation/><phone>030 / 23125001</phone>
  <lat>51.4812</lat><lon>11.9705</lon>
</entry></entries></container>
`;

const buildSpecialTime = (code, start, end) => ({
  extension: [
    {
      url: 'https://gematik.de/fhir/directory/StructureDefinition/SpecialOpeningTimesEX',
      extension: [
        {url: 'period', valuePeriod: {start, end}},
        {url: 'qualifier', valueCoding: {code}},
      ],
    },
  ],
});

const FHIR_BUNDLE = JSON.stringify({
  resourceType: 'Bundle',
  entry: [
    {
      resource: {
        resourceType: 'HealthcareService',
        providedBy: {reference: 'urn:uuid:1'},
        location: [{reference: 'Location/2'}],
        availableTime: [
          {daysOfWeek: ['mon'], availableStartTime: '09:00:00', availableEndTime: '17:00:00'},
          buildSpecialTime('notdienst', '2027-01-11T08:30:00+01:00', '2027-01-12T08:30:00+01:00'),
          buildSpecialTime(
            'sonderoeffnung',
            '2027-01-17T13:00:00+01:00',
            '2027-01-17T18:00:00+01:00',
          ),
        ],
      },
    },
    {
      fullUrl: 'urn:uuid:1',
      resource: {
        resourceType: 'Organization',
        name: 'Löwen & Adler',
        contact: [{telecom: [{system: 'phone', value: '030 23125001'}]}],
      },
    },
    {
      resource: {
        resourceType: 'Location',
        id: '2',
        address: {line: ['Markt 1'], postalCode: '06108', city: 'Halle'},
        position: {latitude: 51.4812, longitude: 11.9705},
      },
    },
    {resource: {resourceType: 'Endpoint'}},
  ],
});

const PLAIN_CSV = `name,street,postcode,town,phone,lat,lon,start,end,kind
Löwen & Adler,Markt 1,06108,Halle,030 23125001,51.4812,11.9705,2027-01-11T07:30Z,2027-01-12 08:30,standby
`;

const SPREADSHEET_CSV = [
  '\uFEFFNotdienstplan Januar',
  '',
  'APOTHEKE;Straße;PLZ;Ort;Telefon;Breitengrad;Längengrad;Von;Bis',
  ';;;;;;;;',
  ' Löwen & Adler ;Markt 1;6108;Halle;(030) 23125001;51,4812;11,9705;11.01.2027 8:30;12.1.27 08:30 Uhr',
].join('\r\n');

const SPLIT_TIME_CSV = `name;street;phone;lat;lon;start_date;start_time;end_date;end_time
Löwen & Adler;Markt 1;+49 (0)30 23125001;51.4812;11.9705;11.01.2027;08:30;12.01.2027;08:30
`;

it.each([
  ['chamber.xml', CHAMBER_XML],
  ['bundle.json', `${FHIR_BUNDLE}\n`],
  ['plain.csv', PLAIN_CSV],
  ['spreadsheet.CSV', SPREADSHEET_CSV],
  ['split-time.csv', SPLIT_TIME_CSV],
])('reads the duty from %s', async (fileName, content) => {
  await api.importContent(dutyImporter, fileName, content);

  expect(await api.listPharmacies({q: 'Halle'})).toMatchObject([EXPECTED_PHARMACY]);
});

it.each(['onCall', 'On call', 'Rufbereitschaft'])('reads the kind "%s" as onCall', async kind => {
  await api.importRoster([{kind}]);

  expect(await api.listPharmacies()).toMatchObject([{duties: [{kind: 'onCall'}]}]);
});

it("publishes the feed's creation date", async () => {
  await api.importContent(dutyImporter, 'chamber.xml', CHAMBER_XML);

  expect((await api.getJson('/sources')).body).toContainEqual(
    expect.objectContaining({kind: 'duties', date: '2027-01-04'}),
  );
});

it.each([
  ['truncated.xml', 'is truncated', CHAMBER_XML.replace('</container>', '')],
  ['failed.xml', 'must be OK, received "DENIED"', CHAMBER_XML.replace('>OK<', '>DENIED<')],
  ['page.xml', 'not a chamber feed', '<html><body>Sign in</body></html>'],
  ['truncated.json', 'truncated', FHIR_BUNDLE.slice(0, -2)],
  ['resource.json', 'must be Bundle, received Location', '{"resourceType": "Location"}'],
  ['truncated.csv', 'truncated', `${PLAIN_CSV}Adler,Markt 2`],
  ['empty.csv', 'required columns: name, start, end', ''],
  ['latin1.csv', 'utf-8', Buffer.from(PLAIN_CSV, 'latin1')],
  ['roster.xlsx', 'must end in one of .xml, .json, .csv', PLAIN_CSV],
])('refuses %s with "%s" and keeps the stored roster', async (fileName, message, content) => {
  await api.importRoster([{name: 'Stored', lat: 51.48, lon: 11.97}]);

  await expect(api.importContent(dutyImporter, fileName, content)).rejects.toThrow(message);

  expect(await api.listPharmacies({q: 'Halle'})).toMatchObject([{name: 'Stored'}]);
});
