/** A possible match between an element of one sequence and an element of another. */
export interface Match {
  firstIndex: number;
  secondIndex: number;
}

interface Chain<Candidate> {
  last?: Candidate;
  rest?: Chain<Candidate>;
  score: number;
}

/**
 * Aligns two sequences: returns the highest-scoring subset of `candidates` in
 * which both indexes increase. `candidates` must be sorted by `firstIndex`.
 */
export function findBestMatching<Candidate extends Match>(
  candidates: Candidate[],
  scoreMatch: (match: Candidate, previous?: Candidate) => number,
): Candidate[] {
  const chains: Chain<Candidate>[] = [{ score: 0 }];
  for (const match of candidates) {
    let best: Chain<Candidate> = { score: -Infinity };
    for (const rest of chains) {
      const canExtend =
        !rest.last ||
        (rest.last.firstIndex < match.firstIndex &&
          rest.last.secondIndex < match.secondIndex);
      const score = canExtend
        ? rest.score + scoreMatch(match, rest.last)
        : -Infinity;
      if (score > best.score) {
        best = { last: match, rest, score };
      }
    }
    chains.push(best);
  }
  return listMatches(chains.reduce((a, b) => (b.score > a.score ? b : a)));
}

function listMatches<Candidate>({ last, rest }: Chain<Candidate>): Candidate[] {
  return last && rest ? [...listMatches(rest), last] : [];
}
