export const addEventOwners = `
  ALTER TABLE calendar_events ADD COLUMN owner_id TEXT;

  -- The next pass adopts each event again, which stores its owner.
  UPDATE calendar_events SET fingerprint = NULL;
`;
