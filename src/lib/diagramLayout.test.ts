import * as fc from 'fast-check';

import type { WorkflowDiagram } from '../api/api.types';
import { layOutDiagram, type DiagramBox } from './diagramLayout';

/** Any connections between up to 7 steps, including cycles, self-loops and parallel paths. */
const diagramArbitrary = fc.integer({ min: 1, max: 7 }).chain((nodeCount) => {
  const ids = Array.from({ length: nodeCount }, (_, index) => `step-${index}`);
  const id = fc.constantFrom(...ids);
  return fc
    .array(
      fc.record({ from: id, to: id, name: fc.constantFrom('Approve', 'Send back'), isTaken: fc.boolean() }),
      { maxLength: 14 },
    )
    .map<WorkflowDiagram>((edges) => ({
      nodes: ids.map((nodeId) => ({ id: nodeId, name: nodeId, state: 'unvisited' })),
      edges,
    }));
});

const areOverlapping = (first: DiagramBox, second: DiagramBox) =>
  first.left < second.left + second.width &&
  second.left < first.left + first.width &&
  first.top < second.top + second.height &&
  second.top < first.top + first.height;

function checkLayouts(check: (layout: ReturnType<typeof layOutDiagram>) => void) {
  fc.assert(
    fc.property(diagramArbitrary, (diagram) => check(layOutDiagram(diagram))),
    { seed: 7, numRuns: 300 },
  );
}

it('never overlaps two steps', () => {
  checkLayouts(({ nodes }) => {
    const overlappingNodes = nodes.filter((node) =>
      nodes.some((other) => other !== node && areOverlapping(node.box, other.box)),
    );
    expect(overlappingNodes).toEqual([]);
  });
});

it('gives every path finite coordinates', () => {
  checkLayouts(({ edges }) => {
    edges.forEach(({ linePath, arrowPath }) => expect(linePath + arrowPath).toMatch(/^M[\d\s,.eMLQZ-]+$/));
  });
});
