package demo

import (
	"slices"
	"time"

	"countersign/internal/workflow"
)

func listHarborScenarios(s *seeder) []scenario {
	return slices.Concat(
		listRecentPurchases(s), listRecentExpenses(s), listRecentLeave(s), listRecentInspections(s), listRecentIncidents(s),
		listPastPurchases(), listPastExpenses(s), listPastLeave(s), listPastInspections(s), listPastIncidents(s),
	)
}

func listRecentPurchases(s *seeder) []scenario {
	const id = "purchase-request"
	return []scenario{
		newScenario(id, 3*day, harborTomas, fieldValues{
			"subject": "Dock scanners for bay 4", "costCentre": "Warehouse", "neededBy": s.formatDate(18 * day), "total": 3840,
			"quote": newPriceDocument("Supplier quote", "Delta Scan Systems",
				priceLine{"Rugged handheld scanner", 6, 590}, priceLine{"Six-slot charging cradle", 1, 300}),
		},
			addComment(70*hour, harborMira, "Do these work with the cradles we already have?"),
			addComment(68*hour, harborTomas, "No, the old ones have a different connector. The quote includes a new cradle."),
		),
		newScenario(id, 20*hour, harborAmara, fieldValues{
			"subject": "Safety boots for the night shift", "costCentre": "Warehouse", "neededBy": s.formatDate(10 * day), "total": 1068,
		}),
		newScenario(id, 5*hour, harborLuis, fieldValues{
			"subject": "Winter tyres for the yard tractors", "costCentre": "Fleet", "neededBy": s.formatDate(7 * day), "total": 7420,
			"quote": newPriceDocument("Supplier quote", "Van Dijk Banden", priceLine{"Winter tyre, fitted", 14, 530}),
		}),
		newScenario(id, 2*hour, harborTomas, fieldValues{"subject": "Label printer ribbons", "costCentre": "Office", "total": 186.4}),
		newScenario(id, 46*hour, harborMira, fieldValues{
			"subject": "Pallet wrap machine", "costCentre": "Warehouse", "neededBy": s.formatDate(30 * day), "total": 6150,
			"quote": newPriceDocument("Supplier quote", "Noordzee Packaging",
				priceLine{"Turntable pallet wrapper", 1, 5600}, priceLine{"Three-year warranty", 1, 550}),
		},
			choosePath(3*hour, harborJonas, "approve").withComment("Go with the three-year warranty."),
			addComment(2*hour, harborZoe, "I will check this against the equipment budget today."),
		),
		newScenario(id, 8*day, harborMira, fieldValues{"subject": "Standing desks", "costCentre": "Office", "total": 12400},
			choosePath(7*day, harborJonas, "reject").withComment("Let us wait for the office move in spring."),
		),
		newScenario(id, 4*day, harborAmara, fieldValues{"subject": "Stretch film, 40 rolls", "costCentre": "Warehouse", "total": 920},
			choosePath(90*hour, harborMira, "approve"),
		),
		newScenario(id, 5*day, harborMira, fieldValues{"subject": "High-visibility vests", "costCentre": "Warehouse", "total": 310},
			choosePath(4*day, harborJonas, "approve"),
			startAbsence(2*day, harborBen, harborZoe),
			choosePath(25*hour, harborZoe, "ordered").withValues(fieldValues{"orderNumber": "PO-48213"}),
		),
		newScenario(id, 30*hour, harborTomas, fieldValues{"subject": "Tablets for the loading bays", "costCentre": "IT", "total": 2790},
			choosePath(26*hour, harborMira, "send-back").withComment("Please attach a quote that includes the wall mounts."),
		),
		newScenario(id, 9*hour, harborHanna, fieldValues{"subject": "First aid training, two days", "costCentre": "Office", "total": 1780},
			delegateTask(8*hour, harborJonas, harborZoe).withComment("This comes out of your training budget. Can you decide?"),
		),
	}
}

func newExpenseRow(category string, line priceLine) fieldValues {
	return fieldValues{"description": line.description, "category": category, "quantity": line.quantity, "unitPrice": line.unitPrice}
}

func listRecentExpenses(s *seeder) []scenario {
	const id = "expense-claim"
	train, hotel, dinner := priceLine{"Train ticket", 2, 48.9}, priceLine{"Hotel night", 2, 129}, priceLine{"Dinner", 2, 28.5}
	return []scenario{
		newScenario(id, 71*hour, harborAmara, fieldValues{
			"purpose":  "Antwerp site visit",
			"items":    []fieldValues{newExpenseRow("Travel", train), newExpenseRow("Hotel", hotel), newExpenseRow("Meals", dinner)},
			"receipts": newPriceDocument("Receipts", "Schelde Travel Desk", train, hotel, dinner),
		}),
		newScenario(id, 6*hour, harborLuis, fieldValues{
			"purpose": "Hydraulic hose, bought locally", "items": []fieldValues{newExpenseRow("Other", priceLine{"Hose and couplings", 1, 64.35})},
		}),
		newScenario(id, 6*day, harborTomas, fieldValues{
			"purpose": "Forklift licence renewal", "items": []fieldValues{newExpenseRow("Other", priceLine{"Exam fee", 1, 145})},
		}, choosePath(4*day, harborMira, "approve"), claimTask(22*hour, harborPriya)),
		newScenario(id, 12*day, harborMira, fieldValues{
			"purpose": "Logistics fair in Utrecht", "items": []fieldValues{newExpenseRow("Travel", train), newExpenseRow("Meals", dinner)},
		},
			choosePath(11*day, harborJonas, "approve"),
			choosePath(9*day, harborPriya, "pay").withValues(fieldValues{"paymentDate": s.formatDate(-6 * day)}),
		),
	}
}

func (s *seeder) newLeaveValues(summary, leaveType string, offset time.Duration, dayCount int) fieldValues {
	return fieldValues{
		"summary": summary, "leaveType": leaveType, "workingDays": dayCount, "reason": "Needed for my role this year.",
		"firstDay": s.formatDate(offset), "lastDay": s.formatDate(offset + time.Duration(dayCount-1)*day),
	}
}

func listRecentLeave(s *seeder) []scenario {
	const id = "leave-request"
	addCover := func(values fieldValues, email string) fieldValues {
		values["needsCover"], values["cover"] = true, s.callers[email].UserID
		return values
	}
	return []scenario{
		newScenario(id, 2*day, harborTomas, addCover(s.newLeaveValues("A week with family", "Annual", 36*day, 5), harborAmara),
			choosePath(40*hour, harborAmara, "confirm"),
		),
		newScenario(id, 27*hour, harborAmara, s.newLeaveValues("Dangerous goods course", "Training", 22*day, 2)),
		newScenario(id, 4*hour, harborLuis, addCover(s.newLeaveValues("Long weekend in Porto", "Annual", 15*day, 2), harborTomas)),
		newScenario(id, 6*day, harborMira, s.newLeaveValues("Walking holiday", "Annual", 43*day, 5), choosePath(5*day, harborJonas, "approve")),
	}
}

func (s *seeder) newQuayLocation(age time.Duration) workflow.Location {
	return workflow.Location{Lat: 51.949, Lon: 4.1453, AccuracyM: 8, CapturedAt: s.endTime.Add(-age)}
}

func listRecentInspections(s *seeder) []scenario {
	const id = "asset-inspection"
	return []scenario{
		newScenario(id, 46*hour, harborTomas, fieldValues{
			"assetTag": "AS-004377", "batterySerial": "BT-20931846", "condition": "Worn", "hoursRun": 1284.5,
			"defect": "The left fork is scuffed and the horn is quiet.", "nextCheck": s.formatDate(30 * day),
			"location": s.newQuayLocation(46 * hour), "evidence": newRackPhoto("Aisle 12.jpg"),
		}),
		newScenario(id, 7*hour, harborAmara, fieldValues{
			"assetTag": "AS-002209", "condition": "Unsafe", "hoursRun": 5310, "defect": "The brakes fade on the ramp. I have taken the key out.",
			"location": s.newQuayLocation(7 * hour), "evidence": newAlarmRecording("Brake warning.wav"),
		}),
		newScenario(id, 9*day, harborMira, fieldValues{"assetTag": "AS-003120", "condition": "Good", "hoursRun": 402},
			withdrawInstance(8*day+22*hour, harborMira, "I scanned the wrong truck."),
		),
	}
}

func listRecentIncidents(s *seeder) []scenario {
	const id = "incident-report"
	return []scenario{
		newScenario(id, 3*day, harborAmara, fieldValues{
			"summary": "Slip on the wet ramp at bay 2", "category": "Injury", "occurredOn": s.formatDate(-3 * day),
			"details": "Rain blew in under the dock shelter during unloading.", "location": s.newQuayLocation(3 * day),
		},
			choosePath(2*day, harborOmar, "propose").withValues(fieldValues{
				"medicalNotes": "Sprained wrist, treated on site.", "action": "Fit anti-slip plates and replace the shelter's seal.",
			}),
			choosePath(30*hour, harborJonas, "approve"),
		),
		newScenario(id, 3*hour, harborTomas, fieldValues{
			"summary": "Crushed cartons in aisle 7", "category": "Damaged goods", "occurredOn": s.formatDate(-3 * hour),
			"details": "A pallet was stacked above its load limit.", "evidence": newRackPhoto("Aisle 7.jpg"),
		}),
	}
}
