/** A value whose changes are passed to its subscribers. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(protected value: Value) {}

  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected setValue(value: Value): void {
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }
}
