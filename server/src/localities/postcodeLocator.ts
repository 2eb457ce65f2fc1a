import type {Client} from 'pg';

import type {Position} from '../geography/position';

/** Returns the position of `town` within the postcode, or else the postcode's centre. */
export type PostcodeLocator = (postcode: string, town: string | null) => Position | undefined;

export const loadPostcodeLocator = async (client: Client): Promise<PostcodeLocator> => {
  const {rows} = await client.query<Position & {key: string}>(
    `SELECT postcode AS key, lat, lon FROM postal_areas WHERE is_postcode_centre
     UNION ALL SELECT postcode || ' ' || name, lat, lon FROM postal_areas WHERE NOT is_postcode_centre`,
  );
  const positions = new Map(rows.map(row => [row.key, row]));
  return (postcode, town) => positions.get(`${postcode} ${town}`) ?? positions.get(postcode);
};
