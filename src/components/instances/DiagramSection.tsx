import { useMemo, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { DiagramNode, InstanceDetail } from '../../api/api.types';
import { layOutDiagram, type DiagramLayout, type PositionedEdge } from '../../lib/diagramLayout';
import { TONE_COLORS, useAppTheme, type ColorToken } from '../../theme';
import { AppIcon, AppText, RowGroup, STATUS_TONES, type IconName } from '..';

const MAX_FONT_SCALE = 2;
const DIAGRAM_PADDING = 12;

interface NodeAppearance {
  boxClass: string;
  color: ColorToken;
  icon?: IconName;
  stateText: string;
}

const NODE_APPEARANCES: Record<DiagramNode['state'], NodeAppearance> = {
  visited: {
    boxClass: 'border-success-tint bg-success-tint',
    color: 'success',
    icon: 'checkmark',
    stateText: 'done',
  },
  current: {
    boxClass: 'border-primary bg-primary',
    color: 'onPrimary',
    icon: 'time-outline',
    stateText: 'current step',
  },
  unvisited: { boxClass: 'border-input-border bg-surface', color: 'textMuted', stateText: 'not reached' },
};

function getNodeAppearance({ state, endStatus }: DiagramNode): NodeAppearance {
  if (state !== 'current' || !endStatus) return NODE_APPEARANCES[state];
  const { foreground, backgroundClass } = TONE_COLORS[STATUS_TONES[endStatus]];
  return {
    boxClass: `border-transparent ${backgroundClass}`,
    color: foreground,
    icon: 'flag',
    stateText: 'outcome',
  };
}

function NodeBox({ node }: { node: DiagramLayout['nodes'][number] }) {
  const { boxClass, color, icon, stateText } = getNodeAppearance(node);
  const shapeClass = node.endStatus ? 'rounded-pill' : 'rounded-control';
  return (
    <View
      accessible
      role="img"
      aria-label={`${node.name}, ${stateText}`}
      className={`absolute flex-row items-center justify-center gap-1.5 border px-2.5 ${shapeClass} ${boxClass}`}
      style={node.box}
    >
      {icon && <AppIcon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} numberOfLines={2} className="shrink text-center">
        {node.name}
      </AppText>
    </View>
  );
}

function EdgeLine({ edge: { linePath, arrowPath, isTaken } }: { edge: PositionedEdge }) {
  const { colors } = useAppTheme();
  const color = isTaken ? colors.primaryText : colors.textMuted;
  return (
    <G opacity={isTaken ? 1 : 0.6}>
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={isTaken ? 2 : 1}
        strokeDasharray={isTaken ? undefined : '4 4'}
      />
      <Path d={arrowPath} fill={color} />
    </G>
  );
}

function EdgeName({ edge: { name, isTaken, labelBox } }: { edge: PositionedEdge }) {
  return (
    <View aria-hidden className="absolute items-center justify-center bg-surface" style={labelBox}>
      <AppText
        variant="caption"
        weight={isTaken ? 'semibold' : 'regular'}
        color={isTaken ? 'primaryText' : 'textMuted'}
        numberOfLines={1}
      >
        {name}
      </AppText>
    </View>
  );
}

/** The workflow's steps and paths, with the route taken and the current step marked. */
export function DiagramSection({ instance: { diagram } }: { instance: InstanceDetail }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { width, height, nodes, edges } = useMemo(
    () => layOutDiagram(diagram, fontScale),
    [diagram, fontScale],
  );
  const scrollViewRef = useRef<ScrollView>(null);

  function centerCurrentNode(viewportWidth: number) {
    const box = nodes.find(({ state }) => state === 'current')?.box;
    if (!box) return;
    const x = DIAGRAM_PADDING + box.left + (box.width - viewportWidth) / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <RowGroup>
      <ScrollView
        horizontal
        ref={scrollViewRef}
        tabIndex={0}
        onLayout={({ nativeEvent }) => centerCurrentNode(nativeEvent.layout.width)}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: DIAGRAM_PADDING }}
      >
        <View style={{ width, height }}>
          <Svg aria-hidden width={width} height={height}>
            {edges.map((edge) => (
              <EdgeLine key={edge.id} edge={edge} />
            ))}
          </Svg>
          {edges.map((edge) => (
            <EdgeName key={edge.id} edge={edge} />
          ))}
          {nodes.map((node) => (
            <NodeBox key={node.id} node={node} />
          ))}
        </View>
      </ScrollView>
      <AppText variant="secondary" color="textMuted" className="px-card-padding py-3">
        Solid lines show the route taken. Dashed lines show the other paths.
      </AppText>
    </RowGroup>
  );
}
