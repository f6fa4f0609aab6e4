import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number;
  pickElement<Element>(elements: readonly Element[]): Element;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  function pickInteger(minimum: number, maximum: number): number {
    return unsafeUniformIntDistribution(minimum, maximum, generator);
  }
  return {
    pickInteger,
    pickElement: elements => elements[pickInteger(0, elements.length - 1)],
  };
}
