/** The services of one domain. Construction reads local state only; `start` begins their activity. */
export interface ServiceGroup<Services> {
  readonly services: Services;
  /** Runs when every group is constructed. The first screen does not wait for work that it begins. */
  start?(): void;
  dispose?(): void | Promise<void>;
}
