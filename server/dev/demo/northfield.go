package demo

func listNorthfieldScenarios(s *seeder) []scenario {
	scenarios := []scenario{
		newScenario("supply-order", 30*hour, northfieldSam, fieldValues{
			"item": "Nitrile gloves, medium", "barcode": "4006381333931", "clinic": "Riverside", "boxes": 40, "isUrgent": true,
		}),
		newScenario("supply-order", 4*hour, northfieldSam, fieldValues{"item": "Blood collection tubes", "clinic": "Old Town", "boxes": 12}),
		newScenario("supply-order", 2*day, northfieldMira, fieldValues{"item": "Examination couch rolls", "clinic": "Hillcrest", "boxes": 8},
			choosePath(40*hour, northfieldElena, "approve"),
		),
		newScenario("system-access", 8*hour, northfieldSam, fieldValues{
			"system": "Lab results", "reason": "I cover the diabetes clinic next month.", "isTemporary": true, "lastDay": s.formatDate(45 * day),
		}),
		newScenario("system-access", 7*day, northfieldMira, fieldValues{"system": "Rota planner", "reason": "I now plan the Riverside shifts."},
			choosePath(6*day, northfieldElena, "approve"),
			choosePath(5*day, northfieldNoah, "granted"),
		),
	}
	items := []string{"Sterile dressings", "Syringes, 5 ml", "Face masks", "Hand sanitiser", "ECG electrodes", "Sharps bins", "Saline flushes"}
	for index, item := range items {
		age := getPastAge(index, len(items))
		values := fieldValues{"item": item, "clinic": pickItem([]string{"Riverside", "Old Town", "Hillcrest"}, index), "boxes": 6 + index*5%18}
		scenarios = append(scenarios, newScenario("supply-order", age, northfieldSam, values,
			choosePath(age-3*hour, northfieldMira, "approve"),
			choosePath(age-day, northfieldYuki, "dispatched"),
		))
	}
	return scenarios
}
