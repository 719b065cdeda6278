import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const fixturePath = name => join(__dirname, '../fixtures', name);
export const backupBytes = name => readFileSync(fixturePath(`backups/${name}`));
export const backupNotes = name =>
  JSON.parse(backupBytes(name).toString()).notes;
