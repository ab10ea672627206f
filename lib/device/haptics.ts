export interface Haptics {
  /** One count on the counter. */
  playCount(): void;
  /** A choice changed. */
  playSelection(): void;
  /** A target was reached, a task was finished, or the needle met the qibla. */
  playSuccess(): void;
}
