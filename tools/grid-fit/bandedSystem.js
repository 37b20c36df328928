/** Normal equations of a least-squares problem in which each equation joins nearby unknowns. */
export class BandedSystem {
  /** `reach` is the largest difference between two unknowns' indexes in one equation. */
  constructor(size, reach) {
    this.size = size;
    this.reach = reach;
    // Entry (i, j) of the lower triangle is at (i + 1) * reach + j.
    this.matrix = new Float64Array(size * (reach + 1));
    this.rightSide = new Float64Array(size);
  }

  /** Adds "the sum of `factors` times `unknowns` is `target`". */
  add({ unknowns, factors, target }, weight) {
    for (let a = 0; a < unknowns.length; a += 1) {
      const i = unknowns[a];
      this.rightSide[i] += weight * factors[a] * target;
      for (let b = 0; b < unknowns.length; b += 1) {
        if (unknowns[b] > i) continue;
        this.matrix[(i + 1) * this.reach + unknowns[b]] += weight * factors[a] * factors[b];
      }
    }
  }

  /** Solves by Cholesky's method, using the system up. */
  solve() {
    const { size, reach, matrix, rightSide: x } = this;
    for (let i = 0; i < size; i += 1) {
      const first = Math.max(0, i - reach);
      const rowI = (i + 1) * reach;
      for (let j = first; j <= i; j += 1) {
        const rowJ = (j + 1) * reach;
        let sum = matrix[rowI + j];
        for (let k = first; k < j; k += 1) sum -= matrix[rowI + k] * matrix[rowJ + k];
        if (i === j && !(sum > 0)) throw new Error(`The equations leave unknown ${i} undecided`);
        matrix[rowI + j] = i === j ? Math.sqrt(sum) : sum / matrix[rowJ + j];
      }
      for (let k = first; k < i; k += 1) x[i] -= matrix[rowI + k] * x[k];
      x[i] /= matrix[rowI + i];
    }
    for (let i = size - 1; i >= 0; i -= 1) {
      const rowI = (i + 1) * reach;
      x[i] /= matrix[rowI + i];
      for (let k = Math.max(0, i - reach); k < i; k += 1) x[k] -= matrix[rowI + k] * x[i];
    }
    return x;
  }
}
