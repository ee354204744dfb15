import type { RemoveListener } from '../../src/types/services';

type Listener<Value, Result> = (value: Value) => Result;

export class ListenerSet<Value, Result = void> {
  private readonly listeners = new Set<Listener<Value, Result>>();

  addListener(listener: Listener<Value, Result>): RemoveListener {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  protected notifyListeners(value: Value): Result[] {
    return [...this.listeners].map(listener => listener(value));
  }
}
