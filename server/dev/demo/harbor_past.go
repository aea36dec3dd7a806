package demo

import (
	"fmt"
	"time"
)

// The scenarios in this file are finished, and fill the reports.

var warehouseEmails = []string{harborTomas, harborAmara, harborLuis}

// getPastAge spreads count instances over the three months before the recent ones, at varied times of day.
func getPastAge(index, count int) time.Duration {
	return 10*day + time.Duration(index)*80*day/time.Duration(count) + time.Duration(index*37%60)*time.Minute
}

func pickItem[Item any](items []Item, index int) Item { return items[index%len(items)] }

func listPastPurchases() []scenario {
	type purchase struct {
		subject, costCentre string
		total               float64
	}
	purchases := []purchase{
		{"Euro pallets", "Warehouse", 2450}, {"Van brake service", "Fleet", 1180}, {"Wi-Fi access points", "IT", 3260},
		{"Printer paper", "Office", 245}, {"Rack protectors", "Warehouse", 1640}, {"Trailer tail lift", "Fleet", 8900},
		{"Shipping labels", "Warehouse", 610}, {"Laptops for planning", "IT", 5480}, {"Canteen chairs", "Office", 1920},
		{"Dock leveller repair", "Warehouse", 6750}, {"Load straps", "Fleet", 384}, {"Hand pallet trucks", "Warehouse", 1470},
		{"Backup drives", "IT", 790}, {"High-visibility vests", "Warehouse", 328}, {"Dash cameras", "Fleet", 2140},
		{"Meeting room screen", "Office", 1350}, {"Forklift battery", "Warehouse", 4300},
	}
	scenarios := make([]scenario, 3*len(purchases))
	for index := range scenarios {
		item, age := pickItem(purchases, index), getPastAge(index, len(scenarios))
		total := item.total + float64(index/len(purchases))*37.5
		actions := []action{choosePath(age-5*hour, harborMira, "approve")}
		if total > 5000 {
			actions = append(actions, choosePath(age-day, pickItem([]string{harborZoe, harborPriya}, index), "approve"))
		}
		orderNumber := fmt.Sprintf("PO-%05d", 20480-index)
		actions = append(actions, choosePath(age-2*day, harborBen, "ordered").withValues(fieldValues{"orderNumber": orderNumber}))
		if index%11 == 7 {
			actions = []action{choosePath(age-5*hour, harborMira, "reject").withComment("Not in this quarter's budget.")}
		}
		values := fieldValues{"subject": item.subject, "costCentre": item.costCentre, "total": total}
		scenarios[index] = newScenario("purchase-request", age, pickItem(warehouseEmails, index), values, actions...)
	}
	return scenarios
}

func listPastExpenses(s *seeder) []scenario {
	cities := []string{"Hamburg", "Ghent", "Venlo", "Duisburg", "Tilburg", "Bremen", "Zeebrugge"}
	scenarios := make([]scenario, len(cities))
	for index, city := range cities {
		age := getPastAge(index, len(cities)) + 3*hour
		values := fieldValues{"purpose": "Customer visit in " + city, "items": []fieldValues{
			newExpenseRow("Travel", priceLine{"Train ticket", 2, 31.5 + float64(index*7)}),
			newExpenseRow("Meals", priceLine{"Lunch", 1 + index%3, 14.75}),
		}}
		scenarios[index] = newScenario("expense-claim", age, pickItem(warehouseEmails, index), values,
			choosePath(age-day, harborMira, "approve"),
			choosePath(age-3*day, harborZoe, "pay").withValues(fieldValues{"paymentDate": s.formatDate(5*day - age)}),
		)
	}
	return scenarios
}

func listPastLeave(s *seeder) []scenario {
	type leave struct {
		summary, leaveType string
		dayCount           int
	}
	requests := []leave{
		{"Moving house", "Annual", 2}, {"Reach truck refresher", "Training", 1}, {"City trip", "Annual", 4},
		{"School holidays", "Parental", 5}, {"Wedding abroad", "Annual", 3}, {"Study week", "Unpaid", 5},
	}
	scenarios := make([]scenario, len(requests))
	for index, request := range requests {
		age := getPastAge(index, len(requests)) + 6*hour
		values := s.newLeaveValues(request.summary, request.leaveType, 8*day-age, request.dayCount)
		scenarios[index] = newScenario("leave-request", age, pickItem(warehouseEmails, index), values, choosePath(age-day, harborMira, "approve"))
	}
	return scenarios
}

func listPastInspections(s *seeder) []scenario {
	scenarios := make([]scenario, 14)
	for index := range scenarios {
		age := getPastAge(index, len(scenarios)) + 9*hour
		condition := pickItem([]string{"Good", "Good", "Worn", "Good", "Good", "Worn", "Unsafe"}, index)
		values := fieldValues{
			"assetTag": fmt.Sprintf("AS-%06d", 1040+index*211), "condition": condition,
			"hoursRun": 320 + float64(index*437%4000)/2, "nextCheck": s.formatDate(120*day - age),
		}
		var actions []action
		if condition == "Unsafe" {
			actions = append(actions, choosePath(age-4*hour, harborLuis, "repaired").withValues(fieldValues{"workDone": "Replaced the lift chain."}))
		}
		actions = append(actions, choosePath(age-day, harborMira, "sign-off"))
		scenarios[index] = newScenario("asset-inspection", age, pickItem([]string{harborTomas, harborAmara}, index), values, actions...)
	}
	return scenarios
}

func listPastIncidents(s *seeder) []scenario {
	incidents := []struct{ summary, category, action string }{
		{"Forklift passed close to a visitor", "Near miss", "Repaint the walkway and add a barrier."},
		{"Oil leak at the charging station", "Spill", "Keep a spill kit beside the chargers."},
		{"Trailer pulled away during loading", "Near miss", "Use wheel chocks at every bay."},
		{"Bent upright in aisle 3", "Damaged equipment", "Replace the upright and fit protectors."},
	}
	scenarios := make([]scenario, len(incidents))
	for index, incident := range incidents {
		age := getPastAge(index, len(incidents)) + 12*hour
		values := fieldValues{"summary": incident.summary, "category": incident.category, "occurredOn": s.formatDate(-age)}
		scenarios[index] = newScenario("incident-report", age, pickItem(warehouseEmails, index), values,
			choosePath(age-6*hour, harborOmar, "propose").withValues(fieldValues{"action": incident.action}),
			choosePath(age-day, harborMira, "approve"),
			choosePath(age-2*day, harborJonas, "approve"),
		)
	}
	return scenarios
}
