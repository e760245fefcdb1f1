declare module 'quadprog' {
  /** Minimises ½xᵀDx − dᵀx where Aᵀx ≥ b. Every array starts at index 1. */
  export function solveQP(
    D: number[][],
    d: number[],
    A: number[][],
    b: number[],
  ): { solution: number[]; message: string };
}
