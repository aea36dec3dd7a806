package engine

import (
	"slices"

	"countersign/internal/store"
	"countersign/internal/workflow"
)

// NodeState says whether an instance has reached a node of its diagram.
type NodeState string

// The states, as the HTTP API names them.
const (
	NodeVisited   NodeState = "visited"
	NodeCurrent   NodeState = "current"
	NodeUnvisited NodeState = "unvisited"
)

// Diagram is the graph of a workflow with the route of one instance. The client lays it out.
type Diagram struct {
	Nodes []DiagramNode
	Edges []DiagramEdge
}

// DiagramNode is a step or, with EndStatus, an end.
type DiagramNode struct {
	ID        string
	Name      string
	EndStatus workflow.EndStatus
	State     NodeState
}

// DiagramEdge is a path to one of its targets.
type DiagramEdge struct {
	From    string
	To      string
	Name    string
	IsTaken bool
}

// getEndNodeID returns an id that no step can have.
func getEndNodeID(status workflow.EndStatus) string {
	return "end:" + string(status)
}

func buildDiagram(version *Version, instance *store.Instance, entries []store.HistoryEntry) Diagram {
	currentNodeID := instance.StepID
	if instance.Status != StatusActive {
		currentNodeID = getEndNodeID(workflow.EndStatus(instance.Status))
	}
	edges := listEdges(version)
	for index, entry := range entries {
		edge := DiagramEdge{From: entry.StepID, To: entry.NextStepID, Name: summarizeEntry(version, entry).PathName}
		isEndingEntry := index == len(entries)-1 && instance.Status != StatusActive
		if isEndingEntry {
			edge.To = currentNodeID
		}
		edges = markEdgeTaken(edges, edge)
	}

	var nodes []DiagramNode
	for _, step := range version.Steps {
		nodes = append(nodes, DiagramNode{ID: step.ID, Name: step.Name})
	}
	for _, status := range []workflow.EndStatus{workflow.EndCompleted, workflow.EndRejected, workflow.EndCancelled} {
		if slices.ContainsFunc(edges, func(edge DiagramEdge) bool { return edge.To == getEndNodeID(status) }) {
			nodes = append(nodes, DiagramNode{ID: getEndNodeID(status), Name: string(status), EndStatus: status})
		}
	}
	for index, node := range nodes {
		switch {
		case node.ID == currentNodeID:
			nodes[index].State = NodeCurrent
		case slices.ContainsFunc(edges, func(edge DiagramEdge) bool { return edge.IsTaken && edge.From == node.ID }):
			nodes[index].State = NodeVisited
		default:
			nodes[index].State = NodeUnvisited
		}
	}
	return Diagram{Nodes: nodes, Edges: edges}
}

func listEdges(version *Version) []DiagramEdge {
	var edges []DiagramEdge
	for _, step := range version.Steps {
		for _, path := range step.Paths {
			targetIDs := path.ListTargetStepIDs()
			if path.EndStatus != "" {
				targetIDs = append(targetIDs, getEndNodeID(path.EndStatus))
			}
			for _, targetID := range targetIDs {
				if edge := (DiagramEdge{From: step.ID, To: targetID, Name: path.Name}); !slices.Contains(edges, edge) {
					edges = append(edges, edge)
				}
			}
		}
	}
	return edges
}

// markEdgeTaken adds taken if the definition lacks it, as for a withdrawal. An
// edge without a target did not move the instance and is ignored.
func markEdgeTaken(edges []DiagramEdge, taken DiagramEdge) []DiagramEdge {
	if taken.To == "" {
		return edges
	}
	taken.IsTaken = true
	for index, edge := range edges {
		if edge.From == taken.From && edge.To == taken.To && edge.Name == taken.Name {
			edges[index] = taken
			return edges
		}
	}
	return append(edges, taken)
}
