INSERT INTO library_state DEFAULT VALUES;
--> statement-breakpoint
-- Writers hold the counter's row until they commit, so revisions become
-- visible in order and no change can slip behind a reader's cursor.
CREATE FUNCTION raise_library_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE library_state SET revision = revision + 1;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER raise_revision BEFORE INSERT OR UPDATE ON varieties
FOR EACH STATEMENT EXECUTE FUNCTION raise_library_revision();
--> statement-breakpoint
CREATE FUNCTION stamp_variety() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW IS DISTINCT FROM OLD THEN
    SELECT revision INTO NEW.revision FROM library_state;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON varieties
FOR EACH ROW EXECUTE FUNCTION stamp_variety();
