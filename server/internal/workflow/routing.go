package workflow

import "slices"

// Target is where a path leads: either a step or the end of the instance.
type Target struct {
	StepID    string
	EndStatus EndStatus
}

// ResolveTarget returns the target of the first route that matches values, or else the path's own.
func (p *Path) ResolveTarget(values Values) Target {
	for _, route := range p.Routes {
		if route.Condition.Matches(values) {
			return Target{StepID: route.TargetStepID}
		}
	}
	return Target{StepID: p.TargetStepID, EndStatus: p.EndStatus}
}

// ListTargetStepIDs returns every step that the path can lead to, routes first.
func (p *Path) ListTargetStepIDs() []string {
	stepIDs := make([]string, 0, len(p.Routes)+1)
	for _, route := range p.Routes {
		stepIDs = append(stepIDs, route.TargetStepID)
	}
	if p.TargetStepID != "" {
		stepIDs = append(stepIDs, p.TargetStepID)
	}
	return stepIDs
}

// ListUpcomingSteps predicts the steps after stepID, assuming that values stay as they are and each
// assignee chooses the first path.
func (d *Definition) ListUpcomingSteps(stepID string, values Values) []*Step {
	step := d.FindStep(stepID)
	if step == nil {
		return nil
	}
	steps := []*Step{step}
	for {
		step = d.FindStep(step.Paths[0].ResolveTarget(values).StepID)
		if step == nil || slices.Contains(steps, step) {
			return steps[1:]
		}
		steps = append(steps, step)
	}
}

// Progress locates an active instance on its predicted route. StepNumber starts at 1.
type Progress struct {
	StepNumber int
	StepCount  int
}

// CalculateProgress counts the steps on the shortest route to stepID and the upcoming steps after it.
// For a stepID that is empty or unknown, it returns the end of the route predicted from the start.
func (d *Definition) CalculateProgress(stepID string, values Values) Progress {
	if d.FindStep(stepID) == nil {
		stepCount := 1 + len(d.ListUpcomingSteps(d.GetStartStep().ID, values))
		return Progress{StepNumber: stepCount, StepCount: stepCount}
	}
	distance, isReachable := d.measureDistances(func(path *Path) []string {
		return []string{path.ResolveTarget(values).StepID}
	})[stepID]
	if !isReachable {
		// The values changed after a route was taken.
		distance = d.measureDistances((*Path).ListTargetStepIDs)[stepID]
	}
	return Progress{StepNumber: distance + 1, StepCount: distance + 1 + len(d.ListUpcomingSteps(stepID, values))}
}

// measureDistances maps each reachable step's id to the number of transitions from the start step.
func (d *Definition) measureDistances(listTargetIDs func(*Path) []string) map[string]int {
	distances := map[string]int{d.GetStartStep().ID: 0}
	for queue := []*Step{d.GetStartStep()}; len(queue) > 0; queue = queue[1:] {
		for _, path := range queue[0].Paths {
			for _, targetID := range listTargetIDs(path) {
				if _, isVisited := distances[targetID]; !isVisited && targetID != "" {
					distances[targetID] = distances[queue[0].ID] + 1
					queue = append(queue, d.FindStep(targetID))
				}
			}
		}
	}
	return distances
}
