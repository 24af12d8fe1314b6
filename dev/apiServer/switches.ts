export const MEMORY_API_PORT = 8001;

/** POST a part of this object to `SWITCHES_PATH` to change the in-memory server's behaviour. */
export interface ApiSwitches {
  delayMs: number;
  /** Answers 401 to every request that has a token. */
  isUnauthorized: boolean;
  /** Closes each connection without a response. */
  isOffline: boolean;
}

export const SWITCHES_PATH = '/dev/switches';

export const DEFAULT_SWITCHES: ApiSwitches = {
  delayMs: 0,
  isUnauthorized: false,
  isOffline: false,
};
