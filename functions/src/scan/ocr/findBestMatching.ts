import { findMaxBy } from './statistics';

/** A possible match between an element of one sequence and an element of another. */
export interface Match {
  firstIndex: number;
  secondIndex: number;
}

/** A linked list of matches, from the last to the first, with their total score. */
interface Chain<Candidate> {
  /** Absent, like `previous`, in the empty chain. */
  match?: Candidate;
  previous?: Chain<Candidate>;
  score: number;
}

/**
 * Aligns two sequences: returns the highest-scoring subset of `candidates` in
 * which both indexes increase. `candidates` must be sorted by `firstIndex`.
 */
export function findBestMatching<Candidate extends Match>(
  candidates: Candidate[],
  scoreMatch: (match: Candidate, previousMatch?: Candidate) => number,
): Candidate[] {
  // Dynamic programming: the empty chain, then the best chain that ends with each candidate.
  const chains: Chain<Candidate>[] = [{ score: 0 }];
  for (const match of candidates) {
    const extendedChains = chains
      .filter(chain => !chain.match || isBefore(chain.match, match))
      .map(previous => ({
        match,
        previous,
        score: previous.score + scoreMatch(match, previous.match),
      }));
    chains.push(findMaxBy(extendedChains, chain => chain.score));
  }
  return listMatches(findMaxBy(chains, chain => chain.score));
}

function isBefore(match: Match, other: Match): boolean {
  return (
    match.firstIndex < other.firstIndex && match.secondIndex < other.secondIndex
  );
}

function listMatches<Candidate>({
  match,
  previous,
}: Chain<Candidate>): Candidate[] {
  return match && previous ? [...listMatches(previous), match] : [];
}
