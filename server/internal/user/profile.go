package user

import (
	"fmt"
	"net/mail"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"countersign/internal/auth"
)

const (
	maxEmailLength = 254
	maxNameLength  = 200
	maxGroupCount  = 200
)

// Profile is what an administrator enters for a user.
type Profile struct {
	Email       string
	DisplayName string
	Groups      []string
	// ManagerEmail is empty for a user without a manager.
	ManagerEmail string
}

// SplitGroups splits a list of group names at commas, semicolons, vertical bars and line breaks.
func SplitGroups(list string) []string {
	return strings.FieldsFunc(list, func(character rune) bool { return strings.ContainsRune(",;|\n", character) })
}

// normalizeProfile returns profile in its stored form, or the first cause that makes it invalid.
func normalizeProfile(profile Profile) (normalized Profile, err error) {
	if normalized.Email, err = normalizeEmail("email", profile.Email); err != nil {
		return Profile{}, err
	}
	if normalized.DisplayName, err = normalizeName("name", profile.DisplayName); err != nil {
		return Profile{}, err
	}
	if normalized.Groups, err = normalizeGroups(profile.Groups); err != nil {
		return Profile{}, err
	}
	if strings.TrimSpace(profile.ManagerEmail) == "" {
		return normalized, nil
	}
	if normalized.ManagerEmail, err = normalizeEmail("manager", profile.ManagerEmail); err != nil {
		return Profile{}, err
	}
	return normalized, nil
}

func normalizeEmail(fieldName, value string) (string, error) {
	email := auth.NormalizeEmail(value)
	if email == "" {
		return "", fmt.Errorf("%s is empty", fieldName)
	}
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailLength || strings.ContainsFunc(email, isUnusableInEmail) {
		return "", fmt.Errorf("%s %.80q is not an email address", fieldName, value)
	}
	return email, nil
}

// isUnusableInEmail matches invisible characters, which would make an account that nobody can type.
func isUnusableInEmail(character rune) bool {
	return !unicode.IsPrint(character) || character == utf8.RuneError
}

func normalizeName(fieldName, value string) (string, error) {
	name := norm.NFC.String(strings.Join(strings.Fields(value), " "))
	switch {
	case name == "":
		return "", fmt.Errorf("%s is empty", fieldName)
	case utf8.RuneCountInString(name) > maxNameLength:
		return "", fmt.Errorf("%s exceeds the limit of %d characters", fieldName, maxNameLength)
	case strings.ContainsFunc(name, unicode.IsControl) || strings.ContainsRune(name, utf8.RuneError):
		return "", fmt.Errorf("%s %q contains a control character or an undecodable character", fieldName, name)
	}
	return name, nil
}

func normalizeGroups(names []string) ([]string, error) {
	var groups []string
	for _, name := range names {
		if strings.TrimSpace(name) == "" {
			continue
		}
		group, err := normalizeName("group", name)
		if err != nil {
			return nil, err
		}
		groups = append(groups, group)
	}
	slices.Sort(groups)
	if groups = slices.Compact(groups); len(groups) > maxGroupCount {
		return nil, fmt.Errorf("groups exceeds the limit of %d groups for one user", maxGroupCount)
	}
	return groups, nil
}
