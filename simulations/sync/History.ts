import type { WritableEntity } from '@/services/database';

export type Edit = {
  deviceName: string;
  entity: WritableEntity;
  id: string;
  field: string;
  value: string;
};

/** What the simulated users did and were shown. Every edit writes a value of its own. */
export class History {
  readonly log: string[] = [];
  readonly edits: Edit[] = [];
  /** The ids of the created rows, in order of creation. */
  readonly records: { entity: WritableEntity; id: string }[] = [];
  /** Values that a user saw and replaced, by an edit or in the resolver. */
  readonly replacedValues = new Set<unknown>();
  /** Values that a user saw and deleted. */
  readonly deletedValues = new Set<unknown>();
  /** `deviceName/id` of each delete that a device reported to its user. */
  readonly reportedDeletions = new Set<string>();
  /** Signatures that a user saw and agreed to remove. */
  readonly removedSignatureIds = new Set<string>();

  recordEdit(edit: Omit<Edit, 'value'>): string {
    const value = `value-${this.edits.length}`;
    this.edits.push({ ...edit, value });
    return value;
  }
}
