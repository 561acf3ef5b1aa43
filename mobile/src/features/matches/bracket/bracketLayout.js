export const NODE_WIDTH = 196;
export const NODE_HEIGHT = 92;

const COLUMN_GAP = 28;
const ROW_HEIGHT = NODE_HEIGHT + 20;
const MARGIN = 16;
// Leaves room to pan the last row clear of the floating buttons.
const BOTTOM_MARGIN = 110;

const SECTIONS_BY_TREE = { winners: ['winners', 'finals'], losers: ['losers'] };

/** Returns the tree that displays `match`: finals and the third-place match extend 'winners'. */
export function getTreeOf(match) {
  return match.section === 'losers' ? 'losers' : 'winners';
}

/** Groups one stage's matches into the rounds of `tree`, from first to last. */
export function groupRounds(stageMatches, tree) {
  const rounds = SECTIONS_BY_TREE[tree].flatMap((section) => {
    const matchesByRound = [];
    for (const match of stageMatches.filter((candidate) => candidate.section === section)) {
      (matchesByRound[match.roundNumber] ??= []).push(match);
    }
    return matchesByRound
      .filter(Boolean)
      .map((matches) => ({ name: matches[0].roundName, matches }));
  });
  // A losers bracket can open with rounds that consist of byes only.
  return rounds.filter(({ matches }) => matches.some(({ status }) => status !== 'bye'));
}

function createConnectors(nodes) {
  const nodesById = new Map(nodes.map((node) => [node.match.id, node]));

  return nodes.flatMap((target) =>
    [target.match.sideA, target.match.sideB].flatMap((side) => {
      const source = nodesById.get(side.sourceMatchId);
      if (!source) {
        return [];
      }
      return {
        id: `${source.match.id}:${target.match.id}`,
        registrationId: side.registrationId,
        x: source.x + NODE_WIDTH,
        y: Math.min(source.y, target.y) + NODE_HEIGHT / 2,
        width: target.x - source.x - NODE_WIDTH,
        height: Math.abs(target.y - source.y),
        isDescending: target.y >= source.y,
      };
    }),
  );
}

function createNode(match, columnIndex, y) {
  const x = MARGIN + columnIndex * (NODE_WIDTH + COLUMN_GAP);
  return { match, x, y, width: NODE_WIDTH, height: NODE_HEIGHT };
}

/**
 * Positions `rounds` as columns. The server pads a bracket with byes to a power of two, so spreading
 * each round evenly over the full height centres every match between its sources.
 */
export function computeBracketLayout(rounds, thirdPlaceMatch) {
  const treeHeight = Math.max(...rounds.map(({ matches }) => matches.length)) * ROW_HEIGHT;
  const nodes = rounds
    .flatMap(({ matches }, columnIndex) =>
      matches.map((match) => {
        const centerY = ((match.slotIndex + 0.5) * treeHeight) / matches.length;
        return createNode(match, columnIndex, centerY - NODE_HEIGHT / 2);
      }),
    )
    .filter(({ match }) => !(match.sideA.isBye && match.sideB.isBye));

  if (thirdPlaceMatch) {
    nodes.push(
      createNode(thirdPlaceMatch, rounds.length - 1, nodes.at(-1).y + ROW_HEIGHT + MARGIN),
    );
  }
  return {
    nodes,
    connectors: createConnectors(nodes),
    width: Math.max(...nodes.map(({ x }) => x)) + NODE_WIDTH + MARGIN,
    height: Math.max(...nodes.map(({ y }) => y)) + NODE_HEIGHT + BOTTOM_MARGIN,
  };
}

export function intersectsRegion({ x, y, width, height }, region) {
  return (
    x <= region.right && x + width >= region.left && y <= region.bottom && y + height >= region.top
  );
}
