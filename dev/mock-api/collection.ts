import { MockError } from "./handler";

/** Rows by owner and id. */
export class Collection<Row extends { id: string }> {
  private readonly entries = new Map<string, { userId: string; row: Row }>();

  listAll(): Row[] {
    return [...this.entries.values()].map(({ row }) => row);
  }

  list(userId: string): Row[] {
    return this.listAll().filter((row) => this.entries.get(row.id)?.userId === userId);
  }

  get(id: string): Row {
    const entry = this.entries.get(id);
    if (!entry) {
      throw new MockError(404, "not_found");
    }
    return entry.row;
  }

  /** A repeated id returns the stored row, as on the server. */
  create(userId: string, row: Row): Row {
    if (!this.entries.has(row.id)) {
      this.entries.set(row.id, { userId, row: { ...row } });
    }
    return this.get(row.id);
  }

  update(id: string, changes: Partial<Row>): Row {
    return Object.assign(this.get(id), changes);
  }

  delete(id: string): void {
    this.entries.delete(this.get(id).id);
  }
}
