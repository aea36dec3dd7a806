package user

import "countersign/internal/store"

// Account is a stored user with their groups, in ascending order, and their manager's email.
type Account struct {
	store.User
	Groups       []string
	ManagerEmail string
}

// Status says whether a user can sign in.
type Status string

// The values of Status.
const (
	StatusActive Status = "active"
	// StatusPending is an enabled user who has no password and no OpenID Connect identity yet.
	StatusPending  Status = "pending"
	StatusDisabled Status = "disabled"
)

// GetStatus returns the account's Status.
func (a Account) GetStatus() Status {
	switch {
	case a.Disabled:
		return StatusDisabled
	case a.PasswordHash == "" && a.OIDCSubject == nil:
		return StatusPending
	default:
		return StatusActive
	}
}

func loadAccounts(queries *store.Queries) ([]Account, error) {
	users, err := queries.ListAllUsers()
	if err != nil {
		return nil, err
	}
	memberships, err := queries.ListAllUserGroups()
	if err != nil {
		return nil, err
	}
	groupsByUserID := map[string][]string{}
	for _, membership := range memberships {
		groupsByUserID[membership.UserID] = append(groupsByUserID[membership.UserID], membership.GroupName)
	}
	emailByID := make(map[string]string, len(users))
	for _, user := range users {
		emailByID[user.ID] = user.Email
	}
	accounts := make([]Account, len(users))
	for index, user := range users {
		accounts[index] = Account{User: user, Groups: groupsByUserID[user.ID]}
		if user.ManagerID != nil {
			accounts[index].ManagerEmail = emailByID[*user.ManagerID]
		}
	}
	return accounts, nil
}
