export interface Haptics {
  playConfirmation(): void;
}
