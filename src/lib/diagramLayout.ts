import { Graph, layout, type EdgeLabel, type GraphLabel, type NodeLabel, type Point } from '@dagrejs/dagre';

import type { DiagramEdge, DiagramNode, WorkflowDiagram } from '../api/api.types';

const NODE_SIZE = { width: 132, height: 52 };
const END_NODE_SIZE = { width: 112, height: 36 };
const EDGE_LABEL = { height: 18, characterWidth: 6.6, padding: 10, maxWidth: 120 };
const ARROW_LENGTH = 7;

export interface DiagramBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PositionedEdge extends DiagramEdge {
  id: string;
  /** SVG path data. */
  linePath: string;
  arrowPath: string;
  labelBox: DiagramBox;
}

export interface DiagramLayout {
  width: number;
  height: number;
  nodes: (DiagramNode & { box: DiagramBox })[];
  edges: PositionedEdge[];
}

function toBox({
  x = 0,
  y = 0,
  width = 0,
  height = 0,
}: Partial<Point> & { width?: number; height?: number }) {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

/** A line through `points` whose corners are quadratic curves. */
function buildLinePath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const next = points[index + 1];
      if (index === 0) return `M${x},${y}`;
      return next ? `Q${x},${y} ${(x + next.x) / 2},${(y + next.y) / 2}` : `L${x},${y}`;
    })
    .join(' ');
}

/** A triangle whose tip is the last of `points`. */
function buildArrowPath(points: Point[]): string {
  const [previous, tip] = points.slice(-2);
  if (!previous || !tip) return '';
  const direction = Math.atan2(tip.y - previous.y, tip.x - previous.x);
  const formatCorner = (angle: number) =>
    `${tip.x - ARROW_LENGTH * Math.cos(angle)},${tip.y - ARROW_LENGTH * Math.sin(angle)}`;
  return `M${tip.x},${tip.y} L${formatCorner(direction - 0.5)} L${formatCorner(direction + 0.5)} Z`;
}

/** Positions a workflow from top to bottom. Boxes grow with `fontScale`. */
export function layOutDiagram({ nodes, edges }: WorkflowDiagram, fontScale = 1): DiagramLayout {
  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>({ multigraph: true });
  graph.setGraph({ rankdir: 'TB', nodesep: 14, edgesep: 10, ranksep: 36, marginx: 4, marginy: 4 });
  const scaleSize = ({ width, height }: typeof NODE_SIZE) => ({
    width: width * fontScale,
    height: height * fontScale,
  });

  nodes.forEach(({ id, endStatus }) => graph.setNode(id, scaleSize(endStatus ? END_NODE_SIZE : NODE_SIZE)));
  edges.forEach(({ from, to, name, isTaken }, index) => {
    const width = Math.min(EDGE_LABEL.maxWidth, name.length * EDGE_LABEL.characterWidth + EDGE_LABEL.padding);
    // A greater weight keeps the route taken straight.
    const label: EdgeLabel = {
      ...scaleSize({ width, height: EDGE_LABEL.height }),
      labelpos: 'c',
      weight: isTaken ? 4 : 1,
    };
    graph.setEdge(from, to, label, String(index));
  });
  layout(graph);

  const { width = 0, height = 0 } = graph.graph();
  return {
    width,
    height,
    nodes: nodes.map((node) => ({ ...node, box: toBox(graph.node(node.id)) })),
    edges: edges.map((edge, index) => {
      const id = String(index);
      const { points = [], ...label } = graph.edge(edge.from, edge.to, id);
      return {
        ...edge,
        id,
        linePath: buildLinePath(points),
        arrowPath: buildArrowPath(points),
        labelBox: toBox(label),
      };
    }),
  };
}
