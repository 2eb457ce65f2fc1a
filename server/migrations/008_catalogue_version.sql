-- Each server process builds its own search index.
DROP TABLE product_terms, product_postings, product_duplicates;

-- One row. A server polls it to learn that its index is stale. The value is random, so that a
-- restored database cannot repeat a version with other products.
CREATE TABLE catalogue_version (version uuid PRIMARY KEY DEFAULT gen_random_uuid());

INSERT INTO catalogue_version DEFAULT VALUES;

CREATE FUNCTION renew_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalogue_version SET version = DEFAULT;
  RETURN NULL;
END
$$;

CREATE TRIGGER renew_catalogue_version
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON product_records
FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_version();

CREATE TRIGGER renew_catalogue_version
AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON product_labels
FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_version();
