/** Something in a file that is left out, and why. */
export interface Problem {
  line: number;
  reason: string;
}
