export interface Log {
  info(message: string): void;
  error(message: string, cause?: unknown): void;
}

export const terminalLog: Log = {
  info: message => console.log(message),
  error: (message, cause = '') =>
    console.error(new Date().toISOString(), message, cause),
};
