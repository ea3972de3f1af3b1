import { ANUSVARA, CHANDRABINDU, NUKTA } from '../../../search/letters';

// SQL cannot work out a sound, so `migrate` fills the customers' keys afterwards.
export const search = `
  ALTER TABLE customers ADD COLUMN nameSound TEXT NOT NULL DEFAULT '';
  ALTER TABLE customers ADD COLUMN nameWords TEXT NOT NULL DEFAULT '';
  ALTER TABLE customers ADD COLUMN outlines TEXT NOT NULL DEFAULT '';
  CREATE INDEX customers_by_sound ON customers (nameSound);
  CREATE INDEX customers_merged ON customers (mergedInto) WHERE mergedInto IS NOT NULL;

  UPDATE orders SET searchKey = replace(replace(searchKey, '${NUKTA}', ''), '${CHANDRABINDU}', '${ANUSVARA}')
    WHERE instr(searchKey, '${NUKTA}') OR instr(searchKey, '${CHANDRABINDU}')
`;
