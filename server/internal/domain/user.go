package domain

import "time"

const maxDisplayNameLength = 100

// Profile holds the fields of a User that profile setup requires.
type Profile struct {
	DisplayName     string
	Credential      string
	DefaultSetting  string
	SpokenLanguages []string
	OutputLanguage  string
}

// User is a clinician's account.
type User struct {
	Profile
	ID              string
	Email           string
	AutoDeleteAudio bool
	CreatedAt       time.Time
}

// Session is one signed-in device.
type Session struct {
	ID         string
	UserID     string
	DeviceName string
	CreatedAt  time.Time
	LastSeenAt time.Time
	ExpiresAt  time.Time
}

// Normalize puts p in its stored form, or returns an error that names an invalid field.
func (p *Profile) Normalize() error {
	p.SpokenLanguages = canonicalizeLanguageTags(p.SpokenLanguages)
	p.OutputLanguage = CanonicalizeLanguageTag(p.OutputLanguage)
	return normalizeName("displayName", &p.DisplayName, maxDisplayNameLength)
}
