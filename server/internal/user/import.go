package user

import (
	"context"
	"slices"
	"strings"

	"countersign/internal/engine"
	"countersign/internal/store"
)

const (
	importBatchSize = 1000
	// maxCycleLength is how many members of a manager cycle an error names.
	maxCycleLength = 10
)

// ImportResult counts the rows of a List by their effect.
type ImportResult struct {
	AddedCount     int
	UpdatedCount   int
	UnchangedCount int
	Tasks          engine.Reconciliation
}

type importPlan struct {
	added   []Account
	updated []Account
}

// PreviewImport returns what Import would do, and changes nothing.
func (s *Service) PreviewImport(ctx context.Context, list List) (ImportResult, error) {
	plan, err := s.planImport(s.Store.ReadCancelable(ctx), list)
	return plan.summarize(list), err
}

// Import adds or updates the users of list, all or none. Users who are not in list stay as they
// are. reportProgress receives the number of rows finished since its last call.
func (s *Service) Import(ctx context.Context, list List, reportProgress func(rowCount int)) (result ImportResult, err error) {
	tasks, err := s.writeAndReconcile(ctx, func(queries *store.Queries) error {
		plan, err := s.planImport(queries, list)
		if err != nil {
			return err
		}
		result = plan.summarize(list)
		reportProgress(result.UnchangedCount)
		return plan.apply(ctx, queries, reportProgress)
	})
	result.Tasks = tasks
	return result, err
}

func (s *Service) planImport(queries *store.Queries, list List) (importPlan, error) {
	accounts, err := loadAccounts(queries)
	if err != nil {
		return importPlan{}, err
	}
	accountByEmail := make(map[string]Account, len(accounts)+len(list.Rows))
	for _, account := range accounts {
		accountByEmail[account.Email] = account
	}
	var plan importPlan
	for _, row := range list.Rows {
		stored, exists := accountByEmail[row.Email]
		if !exists {
			stored = Account{User: s.newUser(row.Profile)}
		}
		account := mergeRow(stored, row, list)
		accountByEmail[row.Email] = account
		if !exists {
			plan.added = append(plan.added, account)
		} else if !hasSameProfile(account, stored) {
			plan.updated = append(plan.updated, account)
		}
	}
	assignManagerIDs(plan.added, accountByEmail)
	assignManagerIDs(plan.updated, accountByEmail)
	return plan, checkManagers(list.Rows, accountByEmail)
}

func (p importPlan) summarize(list List) ImportResult {
	return ImportResult{
		AddedCount:     len(p.added),
		UpdatedCount:   len(p.updated),
		UnchangedCount: len(list.Rows) - len(p.added) - len(p.updated),
	}
}

// apply inserts in batches, because a running server on SQLite cannot write until it has finished.
func (p importPlan) apply(ctx context.Context, queries *store.Queries, reportProgress func(rowCount int)) error {
	for batch := range slices.Chunk(p.added, importBatchSize) {
		users := make([]store.User, len(batch))
		for index, account := range batch {
			users[index] = account.User
		}
		if err := queries.CreateUsers(users); err != nil {
			return err
		}
		if err := replaceGroups(queries, batch); err != nil {
			return err
		}
		reportProgress(len(batch))
	}
	for batch := range slices.Chunk(p.updated, importBatchSize) {
		for _, account := range batch {
			if err := queries.UpdateUserProfile(account.User); err != nil {
				return err
			}
		}
		if err := replaceGroups(queries, batch); err != nil {
			return err
		}
		reportProgress(len(batch))
	}
	// An interrupted import rolls back.
	return ctx.Err()
}

func replaceGroups(queries *store.Queries, accounts []Account) error {
	userIDs := make([]string, len(accounts))
	var memberships []store.UserGroup
	for index, account := range accounts {
		userIDs[index] = account.ID
		for _, group := range account.Groups {
			memberships = append(memberships, store.UserGroup{UserID: account.ID, GroupName: group})
		}
	}
	return queries.ReplaceMemberships(userIDs, memberships)
}

func mergeRow(account Account, row Row, list List) Account {
	account.DisplayName = row.DisplayName
	if list.HasGroups {
		account.Groups = row.Groups
	}
	if list.HasManager {
		account.ManagerEmail = row.ManagerEmail
	}
	return account
}

func hasSameProfile(a, b Account) bool {
	return a.DisplayName == b.DisplayName && a.ManagerEmail == b.ManagerEmail && slices.Equal(a.Groups, b.Groups)
}

func assignManagerIDs(accounts []Account, accountByEmail map[string]Account) {
	for index := range accounts {
		accounts[index].ManagerID = nil
		if manager, ok := accountByEmail[accounts[index].ManagerEmail]; ok {
			accounts[index].ManagerID = new(manager.ID)
		}
	}
}

// checkManagers finds unknown managers and manager cycles, also through users who are not in the
// list. It visits each user once.
func checkManagers(rows []Row, accountByEmail map[string]Account) error {
	var rowErrors RowErrors
	rowNumberByEmail := make(map[string]int, len(rows))
	for _, row := range rows {
		rowNumberByEmail[row.Email] = row.Number
	}
	isVisited := make(map[string]bool, len(accountByEmail))
	for _, row := range rows {
		if _, exists := accountByEmail[row.ManagerEmail]; row.ManagerEmail != "" && !exists {
			rowErrors.add(row.Number, "manager %s is neither in the file nor an existing user", row.ManagerEmail)
		}
		var chain []string
		email := row.Email
		for ; email != "" && !isVisited[email]; email = accountByEmail[email].ManagerEmail {
			isVisited[email] = true
			chain = append(chain, email)
		}
		if start := slices.Index(chain, email); start >= 0 {
			rowNumber := row.Number
			if index := slices.IndexFunc(chain[start:], func(member string) bool { return rowNumberByEmail[member] > 0 }); index >= 0 {
				rowNumber = rowNumberByEmail[chain[start+index]]
			}
			rowErrors.add(rowNumber, "manager cycle: %s", formatCycle(chain[start:]))
		}
	}
	return rowErrors.toError()
}

func formatCycle(emails []string) string {
	if len(emails) > maxCycleLength {
		return strings.Join(emails[:maxCycleLength], " -> ") + " -> ..."
	}
	return strings.Join(emails, " -> ") + " -> " + emails[0]
}
