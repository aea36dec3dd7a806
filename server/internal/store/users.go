package store

import "time"

// User is a row of users.
type User struct {
	ID string
	// Email is stored in lower case.
	Email       string
	DisplayName string
	ManagerID   *string
	Disabled    bool
	// PasswordHash is empty until the user sets a password.
	PasswordHash string
	OIDCIssuer   *string `gorm:"column:oidc_issuer"`
	OIDCSubject  *string `gorm:"column:oidc_subject"`
	SearchText   string
	CreatedAt    time.Time
}

// UserGroup is a row of user_groups. A group exists through its members.
type UserGroup struct {
	UserID    string `gorm:"primaryKey"`
	GroupName string `gorm:"primaryKey"`
}

// CreateUser inserts user as a member of groups.
func (q *Queries) CreateUser(user *User, groups []string) error {
	if err := q.CreateUsers([]User{*user}); err != nil {
		return err
	}
	return q.SetUserGroups(user.ID, groups)
}

// CreateUsers inserts users, without groups, and fills in their SearchText.
func (q *Queries) CreateUsers(users []User) error {
	for index, user := range users {
		users[index].SearchText = FoldSearchText(user.DisplayName, user.Email)
	}
	return q.db.Create(&users).Error
}

// SetUserGroups replaces the groups of a user. groups has no duplicates.
func (q *Queries) SetUserGroups(userID string, groups []string) error {
	memberships := make([]UserGroup, len(groups))
	for index, group := range groups {
		memberships[index] = UserGroup{UserID: userID, GroupName: group}
	}
	return q.ReplaceMemberships([]string{userID}, memberships)
}

// ReplaceMemberships replaces all memberships of userIDs.
func (q *Queries) ReplaceMemberships(userIDs []string, memberships []UserGroup) error {
	if err := q.db.Exec("DELETE FROM user_groups WHERE user_id IN ?", userIDs).Error; err != nil {
		return err
	}
	return createRows(q, memberships)
}

// SetUserDisabled disables or enables a user.
func (q *Queries) SetUserDisabled(userID string, disabled bool) error {
	return q.db.Exec("UPDATE users SET disabled = ? WHERE id = ?", disabled, userID).Error
}

// GetUser returns the user with the given id, or ErrNotFound.
func (q *Queries) GetUser(id string) (User, error) {
	var user User
	err := q.db.Take(&user, "id = ?", id).Error
	return user, err
}

// GetUserByEmail returns the user with the given lower-case email, or ErrNotFound.
func (q *Queries) GetUserByEmail(email string) (User, error) {
	var user User
	err := q.db.Take(&user, "email = ?", email).Error
	return user, err
}

// ListUserGroups returns the names of a user's groups in ascending order.
func (q *Queries) ListUserGroups(userID string) ([]string, error) {
	var groups []string
	err := q.db.Model(&UserGroup{}).Where("user_id = ?", userID).Order("group_name").Pluck("group_name", &groups).Error
	return groups, err
}
