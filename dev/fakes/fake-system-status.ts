import type {
  AppLifecycle,
  LifecycleState,
  NetworkMonitor,
  NetworkStatus,
  ScreenReader,
  Unsubscribe,
} from '@swipe-remote/app/src/domain/services';

/** A value that the operating system reports and that a scenario or a test sets. */
class ObservableValue<T> {
  protected value: T;
  private readonly listeners = new Set<(value: T) => void>();

  constructor(initialValue: T) {
    this.value = initialValue;
  }

  readonly subscribe = (listener: (value: T) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: T): void {
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }
}

export class FakeAppLifecycle extends ObservableValue<LifecycleState> implements AppLifecycle {}

export class FakeNetworkMonitor extends ObservableValue<NetworkStatus> implements NetworkMonitor {
  readonly getStatus = (): Promise<NetworkStatus> => Promise.resolve(this.value);
}

export class FakeScreenReader extends ObservableValue<boolean> implements ScreenReader {
  readonly announcements: string[] = [];

  readonly isEnabled = (): Promise<boolean> => Promise.resolve(this.value);

  readonly announceMessage = (message: string): void => {
    this.announcements.push(message);
  };
}

export const NO_WIFI_STATUS: NetworkStatus = { hasLocalNetwork: false, subnet: null };
