import {type Queryable, queryRows} from '../database/servingPool';

type SourceStatus = {
  kind: string;
  name: string;
  date: string;
  dataAgeDays: number;
  importedAt: Date;
  importAgeHours: number;
};

type RosterStatus = {
  chamberArea: string;
  /** The earliest end among the districts that have or had a roster. */
  validUntil: Date | null;
  remainingHours: number;
  coveredDistrictCount: number;
  districtCount: number;
};

export const listSourceStatuses = (
  database: Queryable,
  currentTime: Date,
): Promise<SourceStatus[]> =>
  queryRows(database, {
    text: `SELECT kind, name, to_char(data_date, 'YYYY-MM-DD') AS date,
             ($1::timestamptz AT TIME ZONE 'UTC')::date - data_date AS "dataAgeDays",
             imported_at AS "importedAt",
             floor(extract(epoch FROM $1 - imported_at) / 3600)::integer AS "importAgeHours"
           FROM data_sources ORDER BY kind, name`,
    values: [currentTime],
  });

export const listRosterStatuses = (
  database: Queryable,
  currentTime: Date,
): Promise<RosterStatus[]> =>
  queryRows(database, {
    text: `SELECT chamber_area AS "chamberArea", min(valid_until) AS "validUntil",
             greatest(0, floor(extract(epoch FROM min(valid_until) - $1) / 3600))::integer
               AS "remainingHours",
             count(*) FILTER (WHERE valid_until > $1)::integer AS "coveredDistrictCount",
             count(*)::integer AS "districtCount"
           FROM list_districts() LEFT JOIN get_roster_validity(chamber_area, district, $1) ON true
           GROUP BY chamber_area ORDER BY chamber_area`,
    values: [currentTime],
  });
