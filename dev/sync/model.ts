// What the fault run must end with, worked out from what its users did and saw. It knows nothing of stamps,
// revisions or the outbox, and uses none of the app's code.

// Phones learn the server's time over the network, so two edits closer than this may land in either order.
const SIMULTANEOUS_MS = 3000;

interface Write {
  phone: unknown;
  value: string;
  /** What the phone showed before. */
  replaced: string;
  at: number;
}

/** Every value that each field was given. No field is given the same value twice. */
export class FieldHistory {
  private readonly writes = new Map<string, Write[]>();

  add(field: string, write: { phone: unknown; value: unknown; replaced: unknown; at: number }) {
    const entry = { ...write, value: JSON.stringify(write.value), replaced: JSON.stringify(write.replaced) };
    this.writes.set(field, [...(this.writes.get(field) ?? []), entry]);
  }

  everGiven = (field: string): unknown[] =>
    (this.writes.get(field) ?? []).map(({ value }) => JSON.parse(value));

  /** A write is beaten by a later one from the same phone, by one made in sight of it, or by one clearly later. */
  mayEndAs(field: string, untouched: unknown): unknown[] {
    const writes = this.writes.get(field);
    if (!writes) return [untouched];
    const beats = (later: Write, earlier: Write) =>
      later.phone === earlier.phone ||
      later.replaced === earlier.value ||
      later.at - earlier.at > SIMULTANEOUS_MS;
    return writes
      .filter((write, index) => !writes.slice(index + 1).some((later) => beats(later, write)))
      .map(({ value }) => JSON.parse(value));
  }
}
