import type {
  AuthenticationMethod,
  AuthenticationResult,
  ContactResult,
  Network,
  PrintResult,
} from '../../src/platform/adapters';

// Each fake answers with its `result` property, which a test assigns.

export function createFakePrinter() {
  const printer = {
    result: 'submitted' as PrintResult,
    jobs: [] as {name: string; pdfBytes: Uint8Array}[],
    async printPdf(job: {name: string; pdfBytes: Uint8Array}) {
      printer.jobs.push(job);
      return printer.result;
    },
  };
  return printer;
}

export function createFakeDeviceAuthentication() {
  const authentication = {
    method: 'face' as AuthenticationMethod,
    result: 'authenticated' as AuthenticationResult,
    promptCount: 0,
    getMethod: async () => authentication.method,
    async authenticate() {
      authentication.promptCount += 1;
      return authentication.result;
    },
  };
  return authentication;
}

export function createFakeContacts() {
  const contacts = {
    result: {status: 'cancelled'} as ContactResult,
    pickContact: async () => contacts.result,
  };
  return contacts;
}

export function createFakeImagePicker() {
  const picker = {
    result: null as string | null,
    pickImage: async () => picker.result,
  };
  return picker;
}

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    setText(text: string) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeCrashReporter() {
  const errors: unknown[] = [];
  return {
    errors,
    reportError(error: unknown) {
      errors.push(error);
    },
  };
}

export function createFakeNetwork(): Network & {
  setOnline(isOnline: boolean): void;
} {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isConnected = true;
  return {
    isOnline: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isConnected = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** Advances by 1 ms on each read, so that records created in a row have distinct timestamps. */
export function createFakeClock(startTime = '2027-01-10T12:00:00.000Z') {
  let time = Date.parse(startTime);
  return {
    getNow: () => new Date(time++),
    setNow(timestamp: string) {
      time = Date.parse(timestamp);
    },
    advanceBy(milliseconds: number) {
      time += milliseconds;
    },
  };
}
