/**
 * Divides `capacity` among clients. A client gets more only while it uses less than remains free,
 * so one client takes at most half, two take a third each, and a new client is rejected last.
 */
export class SharedQuota {
  private readonly amountByClient = new Map<string, number>();
  private freeAmount: number;

  constructor(capacity: number) {
    this.freeAmount = capacity;
  }

  /** Returns false, and reserves nothing, when the client has reached its quota. */
  tryReserve(clientKey: string, amount: number): boolean {
    const clientAmount = (this.amountByClient.get(clientKey) ?? 0) + amount;
    if (clientAmount > this.freeAmount) return false;
    this.amountByClient.set(clientKey, clientAmount);
    this.freeAmount -= amount;
    return true;
  }

  release(clientKey: string, amount: number): void {
    const clientAmount = (this.amountByClient.get(clientKey) ?? 0) - amount;
    if (clientAmount > 0) this.amountByClient.set(clientKey, clientAmount);
    else this.amountByClient.delete(clientKey);
    this.freeAmount += amount;
  }
}
